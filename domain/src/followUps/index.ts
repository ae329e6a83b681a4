export * from './callables';
export * from './derivedFields';
export * from './models';
export * from './parties';
export * from './schedule';
export * from './stateTable';
