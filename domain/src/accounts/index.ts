export * from './incidentRoutes';
export * from './municipalityRoutes';
export * from './sessionRoutes';
export * from './userRoutes';
