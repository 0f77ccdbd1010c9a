export * from './duplicateRoutes';
