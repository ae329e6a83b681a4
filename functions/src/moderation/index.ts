export const MODERATION_CALLABLES = {};
