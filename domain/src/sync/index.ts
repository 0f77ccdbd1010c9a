export * from './batchWrites';
export * from './createThrottle';
export * from './decideChange';
export * from './decideWrite';
export * from './recovery';
export * from './storedAssessment';
export * from './syncPage';
export * from './syncRoutes';
