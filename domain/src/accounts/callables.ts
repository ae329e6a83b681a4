export const ACCOUNT_CALLABLE_SCHEMAS = {};

export type AccountCallableResults = object;
