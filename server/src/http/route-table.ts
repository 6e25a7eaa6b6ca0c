import { currentUserRoutes, signInRoutes } from '../auth/routes';
import { indicatorRoutes } from '../indicators/routes';
import { notificationRoutes } from '../notifications/routes';
import { photoRoutes } from '../photos/routes';
import { scheduleReadRoutes } from '../schedules/read-routes';
import { scheduleWriteRoutes } from '../schedules/write-routes';
import { searchRoutes } from '../search/routes';
import { siteRoutes } from '../sites/routes';
import { healthRoutes } from './health';
import type { Routes } from './routes';

export const OPEN_ROUTES: readonly Routes[] = [healthRoutes, signInRoutes];

/** These refuse a request without a valid access token before they read its body. */
export const SIGNED_IN_ROUTES: readonly Routes[] = [
  currentUserRoutes,
  siteRoutes,
  scheduleReadRoutes,
  scheduleWriteRoutes,
  photoRoutes,
  searchRoutes,
  indicatorRoutes,
  notificationRoutes,
];
