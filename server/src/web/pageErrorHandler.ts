import type {ErrorRequestHandler} from 'express';
import type {Logger} from 'pino';
import type {Problem} from '../http/ApiError.ts';
import {createErrorHandler} from '../http/errorHandler.ts';
import {sendNoticePage, type Notice} from './pages.ts';

function composeNotice({status, title}: Problem): Notice {
  if (status === 429) {
    return {icon: 'clock', title: 'Too many tries', message: title};
  }
  return {
    icon: 'warning',
    title: "We couldn't open this",
    message:
      status < 500
        ? 'Check that you have the whole link, or ask the sender for a new one.'
        : 'Something went wrong on our side. Reload the page in a moment.',
  };
}

/** A browser gets a page where the API would send a problem document. */
export function createPageErrorHandler(logger: Logger): ErrorRequestHandler {
  return createErrorHandler(logger, (response, problem) =>
    sendNoticePage(response, composeNotice(problem)),
  );
}
