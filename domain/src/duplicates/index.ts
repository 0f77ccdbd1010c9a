export * from './duplicateRoutes';
export * from './countingRule';
export * from './findMatches';
export * from './groupDuplicates';
export { matchDecidedProfiles } from './matchGraph';
export * from './matchKeys';
export * from './matchRecords';
export * from './openDuplicateLevel';
