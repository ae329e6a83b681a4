export const REVIEW_CALLABLE_SCHEMAS = {};

export type ReviewCallableResults = object;
