export * from './position';
export * from './states';
export * from './tiles';
export * from './viewport';
