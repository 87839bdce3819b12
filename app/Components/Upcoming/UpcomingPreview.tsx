import type { ReactNode } from 'react';

export function UpcomingPreview(): ReactNode {
  return null;
}
