import { addressRoutes } from '../addresses/addressRoutes';
import { assessmentRoutes } from '../assessments/assessmentRoutes';
import { areaRoutes, outcomeRoutes, visitRequestRoutes } from '../coverage/fieldworkRoutes';
import { baseMapRoutes } from '../baseMap/baseMapRoutes';
import { duplicateRoutes } from '../duplicates/duplicateRoutes';
import { importRoutes } from '../imports/importRoutes';
import { deskRoutes } from '../form/deskRoutes';
import { incidentRoutes } from '../incidents/incidentRoutes';
import { municipalityRoutes, placeRoutes } from '../municipalities/municipalityRoutes';
import { followUpRoutes } from '../overview/followUpRoutes';
import { overviewRoutes } from '../overview/overviewRoutes';
import { attachmentRoutes } from '../photos/attachmentRoutes';
import { photoRoutes } from '../photos/photoRoutes';
import { propertyRoutes } from '../properties/propertyRoutes';
import { addressExportRoutes, coverageRoutes } from '../reports/coverageRoutes';
import { exportRoutes } from '../reports/exportRoutes';
import { reportRoutes } from '../reports/reportRoutes';
import { restoreRoutes } from '../restores/restoreRoutes';
import { sessionRoutes } from '../sessions/sessionRoutes';
import { syncRoutes } from '../sync/syncRoutes';
import { userRoutes } from '../users/userRoutes';

/** Every route of the HTTP API, by operation name. */
export const ROUTES = {
  ...sessionRoutes,
  ...userRoutes,
  ...municipalityRoutes,
  ...placeRoutes,
  ...incidentRoutes,
  ...assessmentRoutes,
  ...duplicateRoutes,
  ...propertyRoutes,
  ...syncRoutes,
  ...photoRoutes,
  ...baseMapRoutes,
  ...attachmentRoutes,
  ...addressRoutes,
  ...deskRoutes,
  ...outcomeRoutes,
  ...areaRoutes,
  ...visitRequestRoutes,
  ...coverageRoutes,
  ...addressExportRoutes,
  ...overviewRoutes,
  ...importRoutes,
  ...followUpRoutes,
  ...exportRoutes,
  ...reportRoutes,
  ...restoreRoutes,
} as const;

export type Routes = typeof ROUTES;
export type RouteName = keyof Routes;
