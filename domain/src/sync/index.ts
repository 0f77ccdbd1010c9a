export * from './batchWrites';
export * from './decideChange';
export * from './decideWrite';
export * from './recovery';
export * from './storedAssessment';
export * from './syncPage';
export * from './syncRoutes';
