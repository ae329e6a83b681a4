export const providerFormMessages = {};
