import type {RequestHandler} from 'express';

/**
 * Reads and drops the rest of a body once its request is answered. Node does so only if nothing has
 * started to read the body. Otherwise the next request on a proxy's reused connection waits behind it.
 */
export const discardUnreadBody: RequestHandler = (request, response, next) => {
  if (request.method !== 'GET') {
    response.once('finish', () =>
      request.unpipe().removeAllListeners('data').removeAllListeners('readable').resume(),
    );
  }
  next();
};
