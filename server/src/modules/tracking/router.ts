import express, {
  type ErrorRequestHandler,
  type RequestHandler,
  type Response,
  type Router,
} from 'express';
import type {Dependencies} from '../../dependencies.ts';
import {getClientNetwork} from '../../http/clientNetwork.ts';
import {parseInput} from '../../http/validation.ts';
import {createPageErrorHandler} from '../../web/pageErrorHandler.ts';
import {sendNoticePage} from '../../web/pages.ts';
import {decodePreviewChoices} from '../library/previewUrl.ts';
import {hasValidSignature} from '../media/signedUrls.ts';
import {classifyRequest, isKnownBot, isPrefetch} from './classifyRequest.ts';
import {notices, sendUnavailablePage} from './notices.ts';
import {findPageContent} from './pageContent.ts';
import {slugParamsSchema} from './pageRoutes.ts';
import {unknownSlugsPerIpAddress} from './rateLimits.ts';
import {recordOpen} from './recordOpen.ts';
import {sendLinkPage} from './sendLinkPage.ts';
import {clickReportSchema, trackClick} from './trackClick.ts';

/** Messaging apps can include the punctuation, space or emoji that follows a link. */
const SLUG_PATH = /^\/s\/([A-Za-z0-9]{8})(?:[^A-Za-z0-9%]|%[0-9A-Fa-f]{2})*$/;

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
    const requestClass = classifyRequest(request.method, request.headers);
    if (requestClass !== 'bot' && isPrefetch(request.headers)) {
      refusePrefetch(response);
      return;
    }
    const isHuman = requestClass === 'human';
    const userAgentClass = isHuman ? 'human' : 'bot';
    const share = slug && (await recordOpen(dependencies, {slug, userAgentClass}));
    if (!share) {
      await dependencies.rateLimiter.consume(unknownSlugsPerIpAddress, getClientNetwork(request));
      sendNoticePage(response.status(404), notices.linkNotFound);
      return;
    }
    sendLinkPage(response, dependencies.config, share.page, {
      // A preview fetcher or a scanner may keep what it reads, so it receives no name.
      recipientName: isHuman ? share.page.recipientName : null,
      canRedirect: isHuman,
      open: {
        slug,
        openId: requestClass === 'bot' ? undefined : share.openId,
        needsConfirmation: requestClass === 'unconfirmed',
      },
    });
  };

  return [sendSharePage, createPageErrorHandler(dependencies.logger)];
}

/** Answers the form of "I'm interested" where no script runs, with the page and its thanks. */
export function createInterestFormHandlers(
  dependencies: Dependencies,
): (RequestHandler | ErrorRequestHandler)[] {
  const sendInterestConfirmation: RequestHandler = async (request, response) => {
    const {slug} = parseInput(slugParamsSchema, request.params, 'params');
    const report = parseInput(clickReportSchema, request.body, 'body');
    const page = await trackClick(dependencies, request, slug, report);
    sendLinkPage(response, dependencies.config, page, {
      recipientName: isKnownBot(request.headers) ? null : page.recipientName,
      canRedirect: false,
      open: {slug, openId: report.openId ?? undefined},
      isInterested: report.kind === 'interest',
    });
  };

  const parseForm = express.urlencoded({limit: 1024});
  return [parseForm, sendInterestConfirmation, createPageErrorHandler(dependencies.logger)];
}

/** Serves the URLs from `GET /items/:id/preview-url`, and records nothing. */
export function createPreviewRouter({config, database, logger}: Dependencies): Router {
  const router = express.Router();

  router.get('/:itemId/:senderId{/:choices}', async (request, response) => {
    if (!hasValidSignature(config.SECRET_KEY, request.baseUrl + request.path, request.query)) {
      sendNoticePage(response.status(403), notices.previewExpired);
      return;
    }
    const {itemId, senderId, choices} = request.params;
    const {versionId, recipientName = null} = decodePreviewChoices(choices);
    const content = await findPageContent(database, itemId, {senderId, versionId});
    if (!content) {
      sendUnavailablePage(response, 'itemRemoved');
    } else if (!content.senderId) {
      sendNoticePage(response.status(403), notices.previewExpired);
    } else {
      sendLinkPage(
        response,
        config,
        {...content, recipientName},
        {recipientName, canRedirect: true},
      );
    }
  });

  return router.use(createPageErrorHandler(logger));
}
