export const MODERATION_CALLABLE_SCHEMAS = {};

export type ModerationCallableResults = object;
