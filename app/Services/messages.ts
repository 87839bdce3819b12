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

function show(notice: Notice): void {
  showMessage({ ...notice, duration: SHOWN_MS });
  AccessibilityInfo.announceForAccessibility(notice.message);
}

/** Replaces whatever message is showing. */
export const showNotice = (message: string, actions: NoticeAction[] = []): void =>
  show({ message, actions });

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);

export const showFailure = (error: unknown): void =>
  show({ message: messageOf(error), type: 'danger', actions: [] });

export const hideNotice = (): void => hideMessage();
