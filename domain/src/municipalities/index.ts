export * from './municipalityRoutes';
export * from './municipalitySchemas';
