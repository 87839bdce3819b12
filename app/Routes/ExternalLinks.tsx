import type { ReactNode } from 'react';

export function ExternalLinks(): ReactNode {
  return null;
}
