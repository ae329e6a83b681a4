export const ADMIN_CALLABLES = {};
