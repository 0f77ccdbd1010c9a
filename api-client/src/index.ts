export * from './connectLiveUpdates';
export * from './createApiClient';
export * from './errors';
export * from './types';
