import type { PermissionName, Permissions, PermissionStatus } from '@/services/permissions';

import { browserDialogs } from './browserDialogs';

const STORAGE_KEY = 'permissions';

type Statuses = Partial<Record<PermissionName, PermissionStatus>>;

/** Imitates a phone: it asks once, and a refusal is only undone in the system settings. */
export const browserPermissions: Permissions = {
  getStatus: (name) => Promise.resolve(loadStatuses()[name] ?? 'undetermined'),

  async requestPermission(name) {
    return loadStatuses()[name] ?? promptForPermission(name);
  },

  async openSystemSettings() {
    for (const [name, status] of Object.entries(loadStatuses())) {
      if (status === 'denied') await promptForPermission(name as PermissionName);
    }
    // The app returns to the foreground.
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  },
};

function loadStatuses(): Statuses {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') as Statuses;
}

async function promptForPermission(name: PermissionName): Promise<PermissionStatus> {
  const isGranted = await browserDialogs.requestConfirmation({
    title: `Allow ${name}?`,
    message: "This stands in for the phone's own prompt.",
    confirmLabel: 'Allow',
    cancelLabel: "Don't allow",
    isDestructive: false,
  });
  const status = isGranted ? 'granted' : 'denied';
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...loadStatuses(), [name]: status }));
  return status;
}
