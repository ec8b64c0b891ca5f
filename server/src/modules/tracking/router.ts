import express, {
  type ErrorRequestHandler,
  type RequestHandler,
  type Response,
  type Router,
} from 'express';
import type {Dependencies} from '../../dependencies.ts';
import {createPageErrorHandler} from '../../web/pageErrorHandler.ts';
import {sendNoticePage} from '../../web/pages.ts';
import {hasValidSignature} from '../media/signedUrls.ts';
import {classifyRequest, isPrefetch} from './classifyRequest.ts';
import {sendItemPage} from './itemPage.ts';
import {notices} from './notices.ts';
import {findPageContent} from './pageContent.ts';
import {unknownSlugsPerIpAddress} from './rateLimits.ts';
import {recordOpen} from './recordOpen.ts';

/** Messaging apps can include the punctuation, space or emoji that follows a link. */
const SLUG_PATH = /^\/s\/([A-Za-z0-9]{8})(?:[^A-Za-z0-9%]|%[0-9A-Fa-f]{2})*$/;

/** A cached redirect would hide later opens and later edits of the link. */
function redirectToLink(response: Response, linkUrl: string): void {
  response
    .writeHead(302, {Location: linkUrl, 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex'})
    .end();
}

/** A browser shows a prefetched page without another request. After an error it requests it anew. */
function refusePrefetch(response: Response): void {
  response.writeHead(503, {'Cache-Control': 'no-store'}).end();
}

/** Handlers, not a router: a nested router adds its cost to the most frequent request. */
export function createTrackingHandlers(
  dependencies: Dependencies,
): [RequestHandler, ErrorRequestHandler] {
  const sendSharePage: RequestHandler = async (request, response) => {
    const slug = SLUG_PATH.exec(request.path)?.[1];
    const userAgentClass = classifyRequest(request.method, request.headers);
    const isHuman = userAgentClass === 'human';
    if (isHuman && isPrefetch(request.headers)) {
      refusePrefetch(response);
      return;
    }
    const share = slug && (await recordOpen(dependencies, {slug, userAgentClass}));
    if (!share) {
      await dependencies.rateLimiter.consume(unknownSlugsPerIpAddress, request.ip ?? '');
      sendNoticePage(response.status(404), notices.linkNotFound);
    } else if (!share.content) {
      sendNoticePage(response, notices.itemRemoved);
    } else if (share.content.url && isHuman) {
      redirectToLink(response, share.content.url);
    } else {
      // A preview fetcher may cache or index what it reads, so it receives no name.
      const recipientName = isHuman ? share.recipientName : null;
      sendItemPage(response, dependencies.config, share.content, {
        slug,
        openId: share.openId,
        recipientName,
      });
    }
  };

  return [sendSharePage, createPageErrorHandler(dependencies.logger)];
}

/** Serves the URLs from `GET /items/:id/preview-url`, and records nothing. */
export function createPreviewRouter(dependencies: Dependencies): Router {
  const {config} = dependencies;
  const router = express.Router();

  router.get('/:itemId/:senderId', async (request, response) => {
    if (!hasValidSignature(config.SECRET_KEY, request.baseUrl + request.path, request.query)) {
      sendNoticePage(response.status(403), notices.previewExpired);
      return;
    }
    const content = await findPageContent(
      dependencies,
      request.params.itemId,
      request.params.senderId,
    );
    if (!content) {
      sendNoticePage(response, notices.itemRemoved);
    } else if (!content.isSenderOnTeam) {
      sendNoticePage(response.status(403), notices.previewExpired);
    } else if (content.url) {
      redirectToLink(response, content.url);
    } else {
      sendItemPage(response, config, content);
    }
  });

  return router.use(createPageErrorHandler(dependencies.logger));
}
