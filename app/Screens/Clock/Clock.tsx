import { Screen } from '@Components/Screen';
import type { ReactNode } from 'react';

export function Clock(): ReactNode {
  return (
    <Screen testID="clock-screen" title="Clock">
      {null}
    </Screen>
  );
}
