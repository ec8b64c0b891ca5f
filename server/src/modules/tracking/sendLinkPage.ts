import type {Response} from 'express';
import type {Config} from '../../config.ts';
import {fillLinkUrl} from './fillLinkUrl.ts';
import {sendItemPage, type PageVisit} from './itemPage.ts';
import {sendUnavailablePage} from './notices.ts';
import {hasItem, type LinkPage} from './pageContent.ts';
import {getPlaceholderValues, isPageAvailable} from './pageText.ts';

/** A cached redirect would hide later opens and later edits of the link. */
function redirectToLink(response: Response, linkUrl: string): void {
  response
    .writeHead(302, {Location: linkUrl, 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex'})
    .end();
}

/** Sends the item's page, the redirect of a link item if `canRedirect`, or why there is neither. */
export function sendLinkPage(
  response: Response,
  config: Config,
  page: LinkPage,
  visit: PageVisit & {canRedirect: boolean},
): void {
  if (!hasItem(page)) {
    sendUnavailablePage(response, 'itemRemoved', page.language);
    return;
  }
  if (!isPageAvailable(page)) {
    sendUnavailablePage(response, 'linkUnavailable', page.language);
    return;
  }
  const {url} = page.item;
  const linkUrl = url && fillLinkUrl(url, getPlaceholderValues(page, visit.recipientName));
  if (linkUrl && visit.canRedirect) {
    redirectToLink(response, linkUrl);
  } else {
    sendItemPage(response, config, page, visit);
  }
}
