export * from './callables';
export * from './imageVariants';
export * from './models';
