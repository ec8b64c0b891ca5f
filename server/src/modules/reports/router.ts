import express, {type Request, type Response, type Router} from 'express';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../http/ApiError.ts';
import {getClientNetwork} from '../../http/clientNetwork.ts';
import {parseInput} from '../../http/validation.ts';
import type {Language} from '../../languages.ts';
import {limits} from '../../limits.ts';
import {createPageErrorHandler} from '../../web/pageErrorHandler.ts';
import {sendNoticePage, sendPage} from '../../web/pages.ts';
import {getTranslator} from '../../web/translations.ts';
import {findLinkPages} from '../tracking/pageContent.ts';
import {slugParamsSchema} from '../tracking/pageRoutes.ts';
import {refuseUnknownSlug} from '../tracking/rateLimits.ts';
import {reportContentSchema, reportReasons} from './schemas.ts';
import {reportLink} from './service.ts';

const ERROR_KEYS: Record<number, string> = {400: 'report:invalid', 429: 'report:tooMany'};

function sendForm(response: Response, language: Language, state: object = {}): void {
  const translate = getTranslator(language);
  sendPage(response, 'report', {
    ...state,
    language,
    t: translate,
    title: translate('report:title'),
    stylesheet: 'report.css',
    reasons: reportReasons,
    maxLength: limits.reportDetailsLength,
  });
}

/** The form behind "Report" on a recipient's page. It needs no script, and counts no open. */
export function createReportRouter(dependencies: Dependencies): Router {
  async function getLink(request: Request): Promise<{slug: string; language: Language}> {
    const {slug} = parseInput(slugParamsSchema, request.params, 'params');
    const page = (await findLinkPages(dependencies, [slug])).get(slug);
    return page
      ? {slug, language: page.language ?? 'en'}
      : refuseUnknownSlug(dependencies, request);
  }

  const router = express.Router();

  router.get('/:slug', async (request, response) => {
    sendForm(response, (await getLink(request)).language);
  });

  router.post('/:slug', express.urlencoded({limit: '32kb'}), async (request, response) => {
    const {slug, language} = await getLink(request);
    // Browsers count a line break as one character, and send it as two.
    const details = String(request.body?.details ?? '').replaceAll('\r\n', '\n');
    const values = {reason: request.body?.reason, details};
    try {
      const reportContent = parseInput(reportContentSchema, values, 'body');
      await reportLink(dependencies, getClientNetwork(request), slug, reportContent);
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      const {status} = error.problem;
      const errorKey = ERROR_KEYS[status] ?? 'report:notSent';
      sendForm(response.status(status), language, {...values, errorKey});
      return;
    }
    const translate = getTranslator(language);
    const texts = {title: translate('report:sentTitle'), message: translate('report:sentMessage')};
    sendNoticePage(response, {icon: 'check', ...texts}, language);
  });

  return router.use(createPageErrorHandler(dependencies.logger));
}
