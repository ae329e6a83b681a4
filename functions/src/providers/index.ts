export const PROVIDER_CALLABLES = {};
