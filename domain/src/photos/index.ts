export * from './photoSchemas';
