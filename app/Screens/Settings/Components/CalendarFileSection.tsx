import type { ReactNode } from 'react';

export function CalendarFileSection(): ReactNode {
  return null;
}
