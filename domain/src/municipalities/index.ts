export * from './municipalityRoutes';
export * from './municipalitySchemas';
export * from './qualifyNames';
