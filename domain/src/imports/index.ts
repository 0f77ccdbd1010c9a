export * from './importRoutes';
export * from './importTargets';
export * from './proposeOption';
export * from './rowVersions';
export * from './visitDates';
