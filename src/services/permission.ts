/** `undetermined` means that the user has not answered the system prompt yet. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';
