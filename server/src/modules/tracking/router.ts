import express, {type Router} from 'express';
import type {Dependencies} from '../../dependencies.ts';
import type {RateLimit} from '../../http/rateLimiter.ts';
import {getInitials, sendNoticePage, sendPage} from '../../web/pages.ts';
import {personalizeBody} from '../shares/shareText.ts';
import {classifyRequest} from './classifyRequest.ts';
import {recordOpen} from './recordOpen.ts';

/** Messaging apps can include the punctuation that follows a link. */
const SLUG_PATH = /^\/([A-Za-z0-9]{8})[.,)!/]*$/;

const unknownSlugsPerIpAddress: RateLimit = {
  name: 'unknown_slugs_per_ip_address',
  maxCount: 600,
  windowSec: 60,
  title: 'This network opened 600 unknown links in a minute. Please try again shortly.',
};

export function createTrackingRouter(dependencies: Dependencies): Router {
  const router = express.Router();

  router.get(/^\/.*/, async (request, response) => {
    const slug = SLUG_PATH.exec(request.path)?.[1];
    const userAgentClass = classifyRequest(request.method, request.headers);
    const share = slug && (await recordOpen(dependencies, slug, userAgentClass));
    if (!share) {
      await dependencies.rateLimiter.consume(unknownSlugsPerIpAddress, request.ip ?? '');
      sendNoticePage(response.status(404), {
        title: 'Link not found',
        message: 'Check that you have the whole link, or ask the sender for a new one.',
      });
    } else if (!share.itemType) {
      sendNoticePage(response, {
        title: 'Item removed',
        message: 'This is no longer available. Ask the sender for something newer.',
      });
    } else {
      // A preview fetcher may cache or index what it reads, so it receives no name.
      const recipientName = userAgentClass === 'human' ? share.recipientName : null;
      sendPage(response, 'share', {
        title: share.title,
        description: 'Tap to read your message.',
        url: `${dependencies.config.PUBLIC_URL}/s/${slug}`,
        senderName: share.senderName,
        senderInitials: getInitials(share.senderName ?? ''),
        teamName: share.teamName,
        message: personalizeBody(share.body ?? '', recipientName),
      });
    }
  });

  return router;
}
