import { incidentRoutes } from '../accounts/incidentRoutes';
import { municipalityRoutes, placeRoutes } from '../accounts/municipalityRoutes';
import { sessionRoutes } from '../accounts/sessionRoutes';
import { userRoutes } from '../accounts/userRoutes';
import { addressRoutes } from '../addresses/addressRoutes';
import { assessmentRoutes } from '../assessments/assessmentRoutes';
import { duplicateRoutes } from '../duplicates/duplicateRoutes';
import { overviewRoutes } from '../overview/overviewRoutes';
import { photoRoutes } from '../photos/photoRoutes';
import { exportRoutes } from '../reports/exportRoutes';
import { reportRoutes } from '../reports/reportRoutes';
import { syncRoutes } from '../sync/syncRoutes';

/** Every route of the HTTP API, by operation name. */
export const ROUTES = {
  ...sessionRoutes,
  ...userRoutes,
  ...municipalityRoutes,
  ...placeRoutes,
  ...incidentRoutes,
  ...assessmentRoutes,
  ...duplicateRoutes,
  ...syncRoutes,
  ...photoRoutes,
  ...addressRoutes,
  ...overviewRoutes,
  ...exportRoutes,
  ...reportRoutes,
} as const;

export type Routes = typeof ROUTES;
export type RouteName = keyof Routes;
