import {buffer} from 'node:stream/consumers';
import express, {type Router} from 'express';
import {LRUCache} from 'lru-cache';
import type {Dependencies} from '../../../dependencies.ts';
import {idParamsSchema, parseInput} from '../../../http/validation.ts';
import {findPageContent, type PageContent} from '../pageContent.ts';
import {renderCard, renderRemovedCard} from './renderCard.ts';

/**
 * Serves preview cards. `:version` only makes messaging apps refetch after an edit: every version
 * returns the current card, so a URL never stops working.
 */
export function createCardRouter(dependencies: Dependencies): Router {
  async function renderItemCard(content: PageContent): Promise<Buffer> {
    const imageKey = content.thumbnailKey ?? content.posterKey;
    const stream = imageKey ? await dependencies.mediaStore.openStream(imageKey) : undefined;
    return renderCard(content, stream && (await buffer(stream)));
  }

  const cards = new LRUCache<string, Buffer, {content?: PageContent}>({
    max: 200,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleCard, {context: {content}}) =>
      content ? renderItemCard(content) : renderRemovedCard(),
  });

  return express.Router().get('/:id/:version.jpg', async (request, response) => {
    const {id} = parseInput(idParamsSchema, request.params, 'params');
    const content = await findPageContent(dependencies, id, null);
    const cacheKey = content
      ? `${id} ${content.itemUpdatedAt.getTime()} ${content.teamName}`
      : 'removed';
    const card = await cards.fetch(cacheKey, {context: {content}});
    response.set({'Cache-Control': 'public, max-age=86400', 'X-Robots-Tag': 'noindex'});
    response.type('jpeg').send(card);
  });
}
