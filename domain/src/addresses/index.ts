export * from './addressRoutes';
