export const NOTIFICATION_CALLABLES = {};

export const NOTIFICATION_JOBS = {};
