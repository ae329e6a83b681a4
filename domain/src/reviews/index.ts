export * from './callables';
export * from './filter';
export * from './models';
export * from './rating';
