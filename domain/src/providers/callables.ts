export const PROVIDER_CALLABLE_SCHEMAS = {};

export type ProviderCallableResults = object;
