export * from './colors';
export * from './fontScale';
export * from './theme';
export * from './tokens';
