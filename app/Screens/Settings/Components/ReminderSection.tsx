import type { ReactNode } from 'react';

export function ReminderSection(): ReactNode {
  return null;
}
