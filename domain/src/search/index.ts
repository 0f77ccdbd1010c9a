export * from './searchTerms';
export * from './searchText';
export * from './streetPattern';
