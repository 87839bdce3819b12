import { reminderSchema } from '@Planner/plan';
import type { ClockFormat } from '@Planner/text/format';
import { showFailure } from '@Services/messages';
import { z } from 'zod';
import { create } from 'zustand';

import { storedFields } from './storage/storedValue';

const settingsSchema = z.object({
  clockFormat: z.enum(['12', '24']),
  theme: z.enum(['dark', 'light', 'system']),
  defaultReminder: reminderSchema.nullable(),
  onboarded: z.boolean(),
  upcomingFolded: z.boolean(),
  /** Whether an arc has ever been dragged. Until then the Clock says how. */
  hasDragged: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

const stored = storedFields('settings', settingsSchema, {
  clockFormat: '24',
  theme: 'system',
  defaultReminder: null,
  onboarded: false,
  upcomingFolded: false,
  hasDragged: false,
});

export const useSettings = create<Settings>(stored.read);

export const useClockFormat = (): ClockFormat => useSettings((settings) => settings.clockFormat);

export const reloadSettings = (): void => useSettings.setState(stored.read());

export const areSettingsUnreadable = stored.isUnreadable;

function store(changes: Partial<Settings>): void {
  // From storage rather than memory, so that another tab's choices are kept.
  const settings = { ...stored.read(), ...changes };
  stored.write(settings);
  useSettings.setState(settings);
}

export function updateSettings(changes: Partial<Settings>): void {
  try {
    store(changes);
  } catch (error) {
    showFailure(error);
  }
}

/** A failure is not shown, since it would read as if the drop itself had not been saved. */
export function noteDrag(): void {
  if (useSettings.getState().hasDragged) return;
  try {
    store({ hasDragged: true });
  } catch {
    useSettings.setState({ hasDragged: true });
  }
}
