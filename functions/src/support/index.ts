export const SUPPORT_CALLABLES = {};
