export * from './callables';
export * from './models';
