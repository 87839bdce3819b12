import { ReminderPicker } from '@Components/Reminders/ReminderPicker';
import { Section } from '@Components/Section';
import type { Reminder } from '@Planner/plan';
import { describeReminder } from '@Planner/text/occurrenceText';
import { reminderProblem } from '@Planner/validation';
import { updateSettings, useSettings } from '@Store/settingsStore';
import { type ReactNode, useState } from 'react';

import { ReminderStatus } from './ReminderStatus';

export function ReminderSection(): ReactNode {
  const saved = useSettings((settings) => settings.defaultReminder);
  // There is no Save here, so a value that is not valid waits on the screen until it is.
  const [unsaved, setUnsaved] = useState<Reminder | null>(null);
  const problem = reminderProblem(unsaved);

  function change(defaultReminder: Reminder | null): void {
    const isValid = !reminderProblem(defaultReminder);
    setUnsaved(isValid ? null : defaultReminder);
    if (isValid) updateSettings({ defaultReminder });
  }

  return (
    <>
      <ReminderPicker
        label="Default reminder"
        value={unsaved ?? saved}
        onChange={change}
        error={problem && `${problem} Saved: ${saved ? describeReminder(saved) : 'none'}.`}
      />
      <Section title="Reminders">
        <ReminderStatus />
      </Section>
    </>
  );
}
