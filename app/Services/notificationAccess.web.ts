import type { NotificationAccess } from './notificationAccess';

const PERMISSIONS = { granted: 'granted', default: 'askable', denied: 'blocked' } as const;

// Safari on a phone has no Notification API outside an installed app.
const isSupported = 'Notification' in globalThis;

/** A page cannot open the browser's settings. */
export const notificationAccess: NotificationAccess = {
  read: async () => ({
    permission: isSupported ? PERMISSIONS[Notification.permission] : 'unsupported',
    muted: [],
    hasExactAlarms: null,
  }),
  request: async () => isSupported && Notification.requestPermission(),
  onChange(listener) {
    if (!isSupported) return () => undefined;
    const status = navigator.permissions.query({ name: 'notifications' });
    void status.then((found) => found.addEventListener('change', listener));
    return () => void status.then((found) => found.removeEventListener('change', listener));
  },
};
