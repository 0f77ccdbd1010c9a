export * from './groupDecision';
export * from './groupDuplicates';
export * from './groupState';
export * from './mergeVisits';
export * from './partition';
export * from './propertyRoutes';
export * from './propertySchemas';
export * from './selectPrimaryVisit';
export { matchDecidedProfiles, matchGroupedProfiles, type GroupRecord } from './visitGraph';
