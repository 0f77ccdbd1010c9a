export * from './photoDelivery';
export * from './photoMatching';
export * from './photoNotices';
export * from './photoSchemas';
export * from './photoSites';
