export * from './incidentRoutes';
export * from './incidentSchemas';
