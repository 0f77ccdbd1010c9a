export * from './syncRoutes';
