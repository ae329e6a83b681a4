export type Unsubscribe = () => void;

/** `denied` can be requested again; `blocked` can be changed only in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';
