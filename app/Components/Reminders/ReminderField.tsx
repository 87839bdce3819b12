import type { Reminder } from '@Planner/plan';
import type { ReactNode } from 'react';

interface Props {
  value: Reminder | null;
  onChange: (reminder: Reminder | null) => void;
  error?: string;
}

export function ReminderField(_props: Props): ReactNode {
  return null;
}
