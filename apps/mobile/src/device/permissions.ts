/** `undetermined`: the system prompt can be shown. `denied`: only the system settings can grant the permission. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface PermissionService {
  /** Returns `granted` only when both permissions are granted. Shows no prompt. */
  getCameraAndMicrophoneStatus(): Promise<PermissionStatus>;
  requestCameraAndMicrophone(): Promise<PermissionStatus>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
