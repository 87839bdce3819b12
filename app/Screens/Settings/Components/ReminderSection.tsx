import { ReminderPicker } from '@Components/Reminders/ReminderPicker';
import { Section } from '@Components/Section';
import type { Reminder } from '@Planner/plan';
import { describeReminder } from '@Planner/text/occurrenceText';
import { reminderProblem } from '@Planner/validation';
import { useFocusEffect } from '@react-navigation/native';
import { updateSettings, useSettings } from '@Store/settingsStore';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import { AppState, Keyboard } from 'react-native';

import { ReminderStatus } from './ReminderStatus';

export function ReminderSection(): ReactNode {
  const saved = useSettings((settings) => settings.defaultReminder);
  // There is no Save here, so a number waits on the screen until it is finished and valid.
  const [unsaved, setUnsaved] = useState<Reminder | null>(null);
  const typed = useRef<Reminder | null>(null);
  const problem = reminderProblem(unsaved);

  const change = useCallback((defaultReminder: Reminder | null): void => {
    const isValid = !reminderProblem(defaultReminder);
    typed.current = null;
    setUnsaved(isValid ? null : defaultReminder);
    if (isValid) updateSettings({ defaultReminder });
  }, []);
  const finishTyping = useCallback((): void => {
    if (typed.current) change(typed.current);
  }, [change]);

  // On a phone the field keeps its focus when the keyboard, the tab or the app is put away.
  useFocusEffect(
    useCallback(() => {
      const keyboard = Keyboard.addListener('keyboardDidHide', finishTyping);
      const appState = AppState.addEventListener('change', finishTyping);
      return () => {
        keyboard.remove();
        appState.remove();
        finishTyping();
      };
    }, [finishTyping]),
  );

  return (
    <>
      <ReminderPicker
        label="Default reminder"
        value={unsaved ?? saved}
        onChange={change}
        onType={(reminder) => {
          typed.current = reminder;
          setUnsaved(reminder);
        }}
        onTyped={finishTyping}
        error={problem && `${problem} Saved: ${saved ? describeReminder(saved) : 'none'}.`}
      />
      <Section title="Reminders">
        <ReminderStatus />
      </Section>
    </>
  );
}
