import {buffer} from 'node:stream/consumers';
import express, {type Router} from 'express';
import {LRUCache} from 'lru-cache';
import {z} from 'zod';
import type {Dependencies} from '../../../dependencies.ts';
import {idParamsSchema, parseInput} from '../../../http/validation.ts';
import {languages} from '../../../languages.ts';
import {findPageContent, type PageContent} from '../pageContent.ts';
import {getCardPath} from './cardPath.ts';
import {renderCard, renderRemovedCard} from './renderCard.ts';

const languageSchema = z.enum(languages).optional().catch(undefined);

/** Serves the preview cards that `getCardPath` names. */
export function createCardRouter({database, mediaStore}: Dependencies): Router {
  async function readPicture(key: string | null): Promise<Buffer | undefined> {
    return key ? buffer(await mediaStore.openStream(key)) : undefined;
  }

  async function renderItemCard(content: PageContent): Promise<Buffer> {
    return renderCard(content, {
      image: await readPicture(content.item.thumbnailKey ?? content.item.posterKey),
      logo: await readPicture(content.logoKey),
    });
  }

  const cards = new LRUCache<string, Buffer, {content?: PageContent}>({
    max: 200,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleCard, {context: {content}}) =>
      content ? renderItemCard(content) : renderRemovedCard(),
  });

  return express.Router().get('/:id/:version.jpg', async (request, response) => {
    const {id} = parseInput(idParamsSchema, request.params, 'params');
    const content = await findPageContent(database, id);
    if (content) {
      content.language = languageSchema.parse(request.query.language) ?? content.language;
    }
    const card = await cards.fetch(content ? getCardPath(content) : 'removed', {
      context: {content},
    });
    response.set({'Cache-Control': 'public, max-age=86400', 'X-Robots-Tag': 'noindex'});
    response.type('jpeg').send(card);
  });
}
