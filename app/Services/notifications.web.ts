import type { OccurrenceRef } from '@Planner/plan';
import { type Alert, MAX_LATENESS_MS } from '@Planner/reminders';

import { showNotice } from './messages';
import type { Notifications } from './notifications';

// Timers stand still while a computer sleeps, so a long one would fire late.
const LONGEST_WAIT_MS = 30_000;

const scheduled = new Map<string, Alert>();
const shown = new Map<string, { alert: Alert; notification: Notification }>();
const openListeners = new Set<(occurrence: OccurrenceRef) => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

function dismiss(id: string): void {
  shown.get(id)?.notification.close();
  shown.delete(id);
}

function show(alert: Alert): void {
  // Under the same tag, a moved event's new reminder would replace the old one in silence.
  dismiss(alert.id);
  try {
    const notification = new Notification(alert.title, { body: alert.body, tag: alert.id });
    notification.onclick = () => {
      window.focus();
      dismiss(alert.id);
      for (const listener of openListeners) listener(alert);
    };
    shown.set(alert.id, { alert, notification });
  } catch {
    // Chrome on Android grants the permission but refuses the constructor.
    showNotice(`${alert.title} · ${alert.body}`);
  }
}

/** Every tab has a timer. The first to take the reminder's lock shows it, and never lets go. */
function showInOneTab(alert: Alert): void {
  void navigator.locks.request(`${alert.id} ${alert.fireAtMs}`, { ifAvailable: true }, (lock) =>
    lock ? new Promise(() => show(alert)) : undefined,
  );
}

function fireWhatIsDue(): void {
  const nowMs = Date.now();
  let waitMs = LONGEST_WAIT_MS;
  for (const alert of scheduled.values()) {
    if (alert.fireAtMs > nowMs) {
      waitMs = Math.min(waitMs, alert.fireAtMs - nowMs);
      continue;
    }
    scheduled.delete(alert.id);
    const isAllowed = globalThis.Notification?.permission === 'granted';
    if (isAllowed && nowMs - alert.fireAtMs <= MAX_LATENESS_MS) showInOneTab(alert);
  }
  if (scheduled.size > 0) timer = setTimeout(fireWhatIsDue, waitMs);
}

/** The browser has no scheduler, so the page keeps the list for as long as it is open. */
export const notifications: Notifications = {
  capacity: 450,
  listScheduled: async () => new Map(scheduled),
  async schedule(alert) {
    scheduled.set(alert.id, alert);
    clearTimeout(timer);
    timer = setTimeout(fireWhatIsDue);
  },
  cancel: async (id) => scheduled.delete(id),
  listShown: async () => new Map([...shown].map(([id, { alert }]) => [id, alert])),
  dismiss: async (id) => dismiss(id),
  onOpen(listener) {
    openListeners.add(listener);
    return () => void openListeners.delete(listener);
  },
};
