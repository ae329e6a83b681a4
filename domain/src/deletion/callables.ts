export const DELETION_CALLABLE_SCHEMAS = {};

export type DeletionCallableResults = object;
