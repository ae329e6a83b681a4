export * from './callables';
export * from './derivedFields';
export * from './models';
export * from './monthGrid';
export * from './parties';
export * from './schedule';
export * from './stateTable';
export * from './tabs';
