export const FOLLOW_UP_CALLABLES = {};

export const FOLLOW_UP_JOBS = {};
