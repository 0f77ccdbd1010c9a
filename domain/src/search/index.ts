export * from './addressSearch';
export * from './searchTerms';
export * from './searchText';
export { splitSearchWords } from './searchWords';
export * from './streetPattern';
