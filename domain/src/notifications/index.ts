export * from './alarms';
export * from './backlog';
export * from './callables';
export * from './content';
export * from './links';
export * from './models';
