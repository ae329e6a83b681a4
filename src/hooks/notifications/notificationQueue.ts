import pLimit from 'p-limit';

/** Delivery and reconciliation each read the pending alarms and then change them. */
export const runSerially = pLimit(1);
