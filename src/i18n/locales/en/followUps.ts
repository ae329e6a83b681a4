export const followUpsMessages = {};
