export * from './emailList';
export * from './invitationResults';
export * from './memberStatus';
export * from './userRoutes';
export * from './userSchemas';
