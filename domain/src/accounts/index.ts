export * from './adminForms';
export * from './incidentRoutes';
export * from './license';
export * from './licenseNotice';
export * from './memberStatus';
export * from './municipalityRoutes';
export * from './sessionRoutes';
export * from './userRoutes';
