export * from './callables';
export * from './models';
export * from './rating';
