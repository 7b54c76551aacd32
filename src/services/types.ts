export type Unsubscribe = () => void;

/** After `denied`, only the system settings can be relied on to grant the permission. */
export type PermissionStatus = 'granted' | 'denied';
