export type PermissionName = 'camera' | 'photos' | 'microphone' | 'notifications';

/**
 * `denied` can still be requested, which includes a permission never requested.
 * `blocked` can be changed only in the system settings.
 */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface PermissionService {
  /** Shows no prompt. Android reports `blocked` only from `requestPermission`. */
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt, unless the permission is already granted or blocked. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
