// A stand-in for a phone's notification centre, alarm manager and home screen. It is written from
// the libraries' native sources and imports nothing, so it runs under Jest and in plain Node.

const CAPS = { android: 500, ios: 64 };
/** How late this phone delivers an inexact alarm. Android allows itself up to an hour. */
const INEXACT_DELAY_MS = 20 * 60_000;

const copy = (value) => JSON.parse(JSON.stringify(value));

export function createPhoneSystem(platform: 'android' | 'ios') {
  const isAndroid = platform === 'android';
  const freshState = () => ({
    permission: 'granted' as 'granted' | 'undecided' | 'denied',
    /** What the user will tap in the permission prompt. */
    promptAnswer: 'granted' as 'granted' | 'denied',
    promptCount: 0,
    hasExactAlarms: true,
    /** Return true to make scheduling that request fail. */
    refuses: (_request) => false,
    channels: new Map(),
    /** What the library lists as scheduled, by identifier. */
    requests: new Map(),
    /** When each will really go off. Android can lose these and go on listing the requests. */
    alarms: new Map(),
    scheduleCount: 0,
    /** Every reminder that reached the user, in order. */
    delivered: [],
    tray: new Map(),
    lastResponse: null,
    tapListeners: new Set<(response) => void>(),
    /** The `{ light, dark }` trees last drawn, or null. */
    widget: null,
    drawCount: 0,
    widgetAlarmMs: null,
  });

  const phone = {
    ...freshState(),
    isInFront: true,
    foregroundHandler: null,
    dailyTask: null,
    reset: () => void Object.assign(phone, freshState(), { isInFront: true }),

    /** Delivers what is due by `Date.now()`. */
    async deliverDue() {
      const due = [...phone.alarms].filter(([, atMs]) => atMs <= Date.now());
      for (const [id, atMs] of due.sort((a, b) => a[1] - b[1])) {
        const request = phone.requests.get(id);
        forget(id);
        const channel = phone.channels.get(request.trigger.channelId);
        const isShown =
          !phone.isInFront ||
          (await phone.foregroundHandler?.handleNotification())?.shouldShowBanner;
        if (phone.permission !== 'granted' || channel?.isMuted || !isShown) continue;
        phone.tray.set(id, request);
        const { title, body } = request.content;
        phone.delivered.push({ id, title, body, channel, at: new Date(atMs).toISOString() });
      }
    },

    tap(id) {
      phone.lastResponse = { notification: { request: phone.tray.get(id) } };
      phone.tray.delete(id);
      for (const listener of phone.tapListeners) listener(phone.lastResponse);
    },

    /** Android deletes an app's alarms on a force-stop, and when this access is revoked. */
    revokeExactAlarms() {
      phone.hasExactAlarms = false;
      phone.alarms.clear();
    },

    /** The lines of text on the widget. */
    widgetLines: (theme = 'light') => phone.widget?.[theme].children.map(({ props }) => props.text),
  };

  function forget(id) {
    phone.requests.delete(id);
    phone.alarms.delete(id);
  }

  async function getPermissionsAsync() {
    const granted = phone.permission === 'granted';
    const isUndetermined = phone.permission === 'undecided' && !isAndroid;
    const status = granted ? 'granted' : isUndetermined ? 'undetermined' : 'denied';
    return { status, granted, canAskAgain: phone.permission !== 'denied' };
  }

  async function scheduleNotificationAsync(request) {
    const { identifier: id = `random-${phone.scheduleCount}`, content, trigger } = request;
    phone.scheduleCount++;
    if (phone.refuses(request)) throw new Error('Failed to schedule the notification.');
    if (trigger.date <= Date.now()) {
      if (!isAndroid) throw new Error('time interval must be greater than 0');
      forget(id);
      return id;
    }
    if (isAndroid && !phone.channels.has(trigger.channelId)) throw new Error('No such channel.');
    if (isAndroid && !phone.alarms.has(id) && phone.alarms.size >= CAPS.android) {
      throw new Error('Maximum limit of concurrent alarms 500 reached');
    }
    phone.requests.set(id, copy({ identifier: id, content, trigger }));
    phone.alarms.set(
      id,
      trigger.date + (isAndroid && !phone.hasExactAlarms ? INEXACT_DELAY_MS : 0),
    );
    // iOS makes no complaint: it drops one.
    if (!isAndroid && phone.requests.size > CAPS.ios) forget(phone.requests.keys().next().value);
    return id;
  }

  /** In place of expo-notifications' functions. */
  const expoNotifications = {
    getPermissionsAsync,
    async requestPermissionsAsync() {
      if (phone.permission === 'undecided' && (!isAndroid || phone.channels.size > 0)) {
        phone.promptCount++;
        phone.permission = phone.promptAnswer;
      }
      return getPermissionsAsync();
    },
    async setNotificationChannelAsync(id, settings) {
      // A channel is frozen once it exists.
      if (!phone.channels.has(id)) phone.channels.set(id, copy(settings));
      const channel = phone.channels.get(id);
      return channel.isMuted ? { ...channel, importance: 2 } : channel;
    },
    scheduleNotificationAsync,
    cancelScheduledNotificationAsync: async (id) => forget(id),
    getAllScheduledNotificationsAsync: async () => copy([...phone.requests.values()]),
    getPresentedNotificationsAsync: async () =>
      [...phone.tray.values()].map((request) => ({ request })),
    dismissNotificationAsync: async (id) => void phone.tray.delete(id),
    setNotificationHandler: (handler) => void (phone.foregroundHandler = handler),
    getLastNotificationResponse: () => phone.lastResponse,
    clearLastNotificationResponse: () => void (phone.lastResponse = null),
    addNotificationResponseReceivedListener(listener) {
      phone.tapListeners.add(listener);
      return { remove: () => phone.tapListeners.delete(listener) };
    },
  };

  return Object.assign(phone, { expoNotifications });
}
