import { AccessibilityInfo } from 'react-native';
import { hideMessage, type MessageOptions, showMessage } from 'react-native-flash-message';

const SHOWN_MS = 10_000;

export interface NoticeAction {
  label: string;
  onPress: () => void;
}

export interface Notice extends MessageOptions {
  actions: NoticeAction[];
}

let latest: { notice: Notice; untilMs: number; isSuspended?: boolean } | null = null;
let isHolding = false;

function show(notice: Notice): void {
  latest = { notice, untilMs: Date.now() + SHOWN_MS };
  if (!isHolding) showMessage({ ...notice, duration: SHOWN_MS });
  AccessibilityInfo.announceForAccessibility(notice.message);
}

/** Replaces whatever message is showing. */
export const showNotice = (message: string, actions: NoticeAction[] = []): void =>
  show({ message, actions });

/** Shows the latest message again with a warning after it, and a remedy if it has no other offers. */
export function addWarning(warning: string, remedy?: NoticeAction): void {
  const { message, actions = [] } = latest?.notice ?? {};
  const notice: Notice = {
    message: message ? `${message.replace(/\.$/, '')}. ${warning}` : warning,
    type: 'warning',
    actions: remedy && actions.length <= 1 ? [remedy, ...actions] : actions,
  };
  if (latest?.isSuspended) latest.notice = notice;
  else show(notice);
}

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);

export const showFailure = (error: unknown): void =>
  show({ message: messageOf(error), type: 'danger', actions: [] });

export function hideNotice(): void {
  latest = null;
  hideMessage();
}

/** Hides the message until the returned function is called; it comes back if it is still the latest. */
export function suspendNotice(): () => void {
  const suspended = latest && latest.untilMs > Date.now() ? latest : null;
  if (suspended) suspended.isSuspended = true;
  hideMessage();
  return () => {
    if (suspended && latest === suspended) show(suspended.notice);
  };
}

/** What `work` reports is spoken but not drawn, for a screen that is about to suspend it. */
export function withNoticesHeld<Result>(work: () => Result): Result {
  isHolding = true;
  try {
    return work();
  } finally {
    isHolding = false;
  }
}
