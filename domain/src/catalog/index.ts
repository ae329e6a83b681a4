export * from './categories';
export * from './cities';
export * from './mergeCatalogItems';
export * from './models';
export * from './serviceAreas';
