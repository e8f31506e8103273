import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '@core/device/PermissionService';

/** `prompt` is a permission that was never requested and that the user will grant. */
type PermissionOverride = PermissionStatus | 'prompt';

const STATUS_BY_BROWSER_STATE: Record<PermissionState, PermissionStatus> = {
  granted: 'granted',
  prompt: 'denied',
  denied: 'blocked',
};

/** Set with `sessionStorage.setItem('permission:camera', 'blocked')`. */
function getOverride(name: PermissionName): PermissionOverride | null {
  return window.sessionStorage.getItem(`permission:${name}`) as PermissionOverride | null;
}

async function checkPermission(name: PermissionName): Promise<PermissionStatus> {
  const override = getOverride(name);
  if (override) {
    return override === 'prompt' ? 'denied' : override;
  }
  if (name === 'microphone') {
    const {state} = await window.navigator.permissions.query({name});
    return STATUS_BY_BROWSER_STATE[state];
  }
  return 'granted';
}

async function requestBrowserMicrophone(): Promise<PermissionStatus> {
  try {
    const stream = await window.navigator.mediaDevices.getUserMedia({audio: true});
    stream.getTracks().forEach(track => track.stop());
    return 'granted';
  } catch {
    return checkPermission('microphone');
  }
}

export const permissions: PermissionService = {
  checkPermission,
  requestPermission(name) {
    const override = getOverride(name);
    if (override === 'prompt') {
      window.sessionStorage.setItem(`permission:${name}`, 'granted');
    }
    return name === 'microphone' && !override ? requestBrowserMicrophone() : checkPermission(name);
  },
  async openSettings() {
    console.info('openSettings: the browser preview has no system settings');
  },
};
