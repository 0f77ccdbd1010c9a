export * from './clockOffset';
export * from './matchInputs';
export * from './matchPhotos';
export * from './photoSites';
export * from './readPhotoCapture';
