export * from './availability';
export * from './callables';
export * from './models';
export * from './position';
export * from './profileFields';
export * from './schemas';
export * from './serviceAreaSelection';
export * from './steps';
