export * from './restoreRoutes';
