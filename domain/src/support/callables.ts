export const SUPPORT_CALLABLE_SCHEMAS = {};

export type SupportCallableResults = object;
