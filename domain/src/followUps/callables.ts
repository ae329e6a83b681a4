export const FOLLOW_UP_CALLABLE_SCHEMAS = {};

export type FollowUpCallableResults = object;
