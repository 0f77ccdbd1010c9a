export * from './addressImportSchemas';
export * from './addressRoutes';
export * from './addressSearch';
export * from './describeImport';
export * from './formatSourceAddress';
export * from './municipalityNames';
export * from './nearbyAddresses';
export * from './normalizeAddress';
