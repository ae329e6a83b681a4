export * from './callables';
export * from './models';
export * from './signInCode';
