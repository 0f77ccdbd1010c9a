export * from './followUp';
export * from './incidentSummary';
export * from './mapGrid';
export * from './overviewRoutes';
