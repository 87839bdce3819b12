import { Screen } from '@Components/Screen';
import type { ReactNode } from 'react';

export function Upcoming(): ReactNode {
  return (
    <Screen testID="upcoming-screen" title="Upcoming">
      {null}
    </Screen>
  );
}
