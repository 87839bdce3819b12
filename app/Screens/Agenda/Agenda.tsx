import { Screen } from '@Components/Screen';
import type { ReactNode } from 'react';

export function Agenda(): ReactNode {
  return (
    <Screen testID="agenda-screen" title="Agenda">
      {null}
    </Screen>
  );
}
