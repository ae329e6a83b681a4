export * from './alarms';
export * from './callables';
export * from './content';
export * from './models';
