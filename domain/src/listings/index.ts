export * from './codec';
export * from './filtering';
export * from './models';
export * from './sorting';
