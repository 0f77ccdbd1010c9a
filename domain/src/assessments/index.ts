export * from './assessmentFields';
export * from './assessmentFilters';
export * from './assessmentRoutes';
export * from './assessmentSchemas';
export * from './contactSchemas';
export * from './loss';
