import { Screen } from '@Components/Screen';
import type { ReactNode } from 'react';

export function Account(): ReactNode {
  return (
    <Screen testID="account-screen" title="Account">
      {null}
    </Screen>
  );
}
