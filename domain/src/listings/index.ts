export * from './codec';
export * from './models';
