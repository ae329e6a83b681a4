export const ACCOUNT_CALLABLES = {};
