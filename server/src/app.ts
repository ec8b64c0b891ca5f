import express, {type Express, type RequestHandler} from 'express';
import type {Dependencies} from './dependencies.ts';
import {discardUnreadBody} from './http/discardUnreadBody.ts';
import {createErrorHandler, handleUnknownRoute} from './http/errorHandler.ts';
import {addApiRoutes} from './http/route.ts';
import {createSecurityHeaders} from './http/securityHeaders.ts';
import {createPictureRouter} from './modules/branding/pictureRouter.ts';
import {createUploadRouter} from './modules/ingestion/uploads/router.ts';
import {createFileRouter} from './modules/media/fileRouter.ts';
import {createReportRouter} from './modules/reports/router.ts';
import {createSiteRouter} from './modules/site/router.ts';
import {createCardRouter} from './modules/tracking/cards/router.ts';
import {
  createInterestFormHandlers,
  createPreviewRouter,
  createTrackingHandlers,
} from './modules/tracking/router.ts';
import {apiRoutes} from './routes.ts';
import {createAssetRouter} from './web/assets.ts';

/** `middleware` runs before every route. */
export function createApp(dependencies: Dependencies, middleware: RequestHandler[] = []): Express {
  const app = express();
  app.disable('x-powered-by');
  app.disable('etag');
  app.set('trust proxy', dependencies.config.TRUSTED_PROXIES);

  app.use(discardUnreadBody, ...middleware, createSecurityHeaders());
  // Express tries these in order, so the frequent requests come first.
  app.get(/^\/s(?:\/|$)/, createTrackingHandlers(dependencies));
  addApiRoutes(app, apiRoutes, dependencies);
  app.post('/s/:slug', createInterestFormHandlers(dependencies));
  app.use('/previews', createPreviewRouter(dependencies));
  app.use('/report', createReportRouter(dependencies));
  app.use('/cards', createCardRouter(dependencies));
  app.use('/pictures', createPictureRouter(dependencies));
  app.use('/assets', createAssetRouter());
  app.use(createSiteRouter(dependencies));
  app.use('/media', createUploadRouter(dependencies));
  app.use(createFileRouter(dependencies));
  app.use(handleUnknownRoute);
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
