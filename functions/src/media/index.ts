export const MEDIA_CALLABLES = {};

export const MEDIA_JOBS = {};
