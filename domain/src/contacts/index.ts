export * from './callables';
export * from './callStatistics';
export * from './models';
