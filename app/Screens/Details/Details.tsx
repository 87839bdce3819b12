import { Screen } from '@Components/Screen';
import type { ReactNode } from 'react';

export function Details(): ReactNode {
  return (
    <Screen testID="details-screen" title="Details">
      {null}
    </Screen>
  );
}
