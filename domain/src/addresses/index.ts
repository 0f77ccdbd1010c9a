export * from './addressRoutes';
export * from './normalizeAddress';
export * from './nearbyAddresses';
