export * from './categories';
export * from './cities';
export * from './models';
export * from './serviceAreas';
