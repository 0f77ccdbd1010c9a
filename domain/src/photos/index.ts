export * from './attachmentRoutes';
export * from './attachmentSchemas';
export * from './photoDelivery';
export * from './photoNotices';
export * from './photoSchemas';
export * from './recordPhotos';
