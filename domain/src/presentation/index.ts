export * from './contactUrls';
export * from './format';
export * from './labels';
export * from './options';
export * from './palette';
export * from './tones';
