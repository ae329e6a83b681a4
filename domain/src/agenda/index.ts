export * from './callables';
export * from './conflicts';
export * from './items';
export * from './models';
