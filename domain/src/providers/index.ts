export * from './availability';
export * from './callables';
export * from './models';
export * from './schemas';
