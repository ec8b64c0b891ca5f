import type {Route} from './http/route.ts';
import {accountRoutes} from './modules/accounts/routes.ts';
import {authRoutes} from './modules/auth/routes.ts';
import {brandingRoutes} from './modules/branding/routes.ts';
import {coachingRoutes} from './modules/coaching/routes.ts';
import {exportRoutes} from './modules/exports/routes.ts';
import {favoriteRoutes} from './modules/favorites/routes.ts';
import {feedRoutes} from './modules/feed/routes.ts';
import {healthRoutes} from './modules/health/routes.ts';
import {importRoutes} from './modules/imports/routes.ts';
import {libraryRoutes} from './modules/library/routes.ts';
import {mediaRoutes} from './modules/media/routes.ts';
import {memberFieldRoutes} from './modules/memberFields/routes.ts';
import {notificationRoutes} from './modules/notifications/routes.ts';
import {playbookRoutes} from './modules/playbook/routes.ts';
import {peopleRoutes} from './modules/people/routes.ts';
import {reportRoutes} from './modules/reports/routes.ts';
import {shareRoutes} from './modules/shares/routes.ts';
import {statsRoutes} from './modules/stats/routes.ts';
import {subscriptionRoutes} from './modules/subscriptions/routes.ts';
import {suggestionRoutes} from './modules/suggestions/routes.ts';
import {teamPageRoutes} from './modules/teamPages/routes.ts';
import {teamRoutes} from './modules/teams/routes.ts';
import {trackingRoutes} from './modules/tracking/routes.ts';

/** Express tries these in order, so the frequent requests come first. */
export const apiRoutes: Route[] = [
  ...trackingRoutes,
  ...shareRoutes,
  ...libraryRoutes,
  ...statsRoutes,
  ...accountRoutes,
  ...authRoutes,
  ...brandingRoutes,
  ...coachingRoutes,
  ...exportRoutes,
  ...favoriteRoutes,
  ...feedRoutes,
  ...healthRoutes,
  ...importRoutes,
  ...mediaRoutes,
  ...memberFieldRoutes,
  ...notificationRoutes,
  ...playbookRoutes,
  ...peopleRoutes,
  ...reportRoutes,
  ...subscriptionRoutes,
  ...suggestionRoutes,
  ...teamPageRoutes,
  ...teamRoutes,
];
