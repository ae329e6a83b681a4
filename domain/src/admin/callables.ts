export const ADMIN_CALLABLE_SCHEMAS = {};

export type AdminCallableResults = object;
