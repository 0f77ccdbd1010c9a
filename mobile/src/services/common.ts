export type Unsubscribe = () => void;

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';
