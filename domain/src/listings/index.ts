export * from './codec';
export * from './filtering';
export * from './models';
export * from './shardJson';
export * from './sorting';
