export const NOTIFICATION_CALLABLE_SCHEMAS = {};

export type NotificationCallableResults = object;
