export * from './license';
export * from './sessionRoutes';
export * from './sessionSchemas';
