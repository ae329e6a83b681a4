export const MEDIA_CALLABLE_SCHEMAS = {};

export type MediaCallableResults = object;
