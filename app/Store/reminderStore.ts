import { showFailure } from '@Services/messages';
import { type Access, notificationAccess } from '@Services/notificationAccess';
import { z } from 'zod';
import { create } from 'zustand';

import { storedValue } from './storage/storedValue';

const outcomeSchema = z.object({
  scheduled: z.array(
    z.object({ occurrenceKey: z.string(), notificationId: z.string(), fireAt: z.string() }),
  ),
  /** When the first reminder that did not fit under the system's cap is due. */
  cutShortAtMs: z.number().nullable(),
});

/** What the last sync achieved. It is for telling the user: a sync goes by the system's own list. */
export type SyncOutcome = z.infer<typeof outcomeSchema>;

interface ReminderState extends SyncOutcome {
  /** Null until the system has been asked. */
  access: Access | null;
  hasFailed: boolean;
}

const stored = storedValue('reminders', outcomeSchema, { scheduled: [], cutShortAtMs: null });

export const useReminders = create<ReminderState>(() => ({
  ...stored.read(),
  access: null,
  hasFailed: false,
}));

export function recordOutcome(outcome: SyncOutcome): void {
  useReminders.setState(outcome);
  if (JSON.stringify(outcome) !== JSON.stringify(stored.read())) stored.write(outcome);
}

/** `access` keeps its identity for as long as the system's answers stay the same. */
export async function refreshAccess(): Promise<Access> {
  const fresh = await notificationAccess.read();
  const known = useReminders.getState().access;
  if (known && JSON.stringify(known) === JSON.stringify(fresh)) return known;
  useReminders.setState({ access: fresh });
  return fresh;
}

/** Shows the system's prompt. */
export function askForNotifications(): void {
  notificationAccess.request().then(refreshAccess).catch(showFailure);
}
