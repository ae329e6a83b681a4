export * from './callables';
export * from './conflicts';
export * from './models';
