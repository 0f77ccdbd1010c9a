export * from './duplicateAnswers';
export * from './duplicateRoutes';
export * from './countyLink';
export * from './findMatches';
export * from './matchKeys';
export * from './matchProfile';
export * from './matchRecords';
export * from './openDuplicateLevel';
