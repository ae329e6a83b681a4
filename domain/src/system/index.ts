export * from './callables';
