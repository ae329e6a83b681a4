export const DELETION_CALLABLES = {};

export const DELETION_JOBS = {};
