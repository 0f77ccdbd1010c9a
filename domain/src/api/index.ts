export * from './errors';
export * from './routeDefinition';
export * from './routes';
