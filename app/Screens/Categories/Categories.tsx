import { Screen } from '@Components/Screen';
import type { ReactNode } from 'react';

export function Categories(): ReactNode {
  return (
    <Screen testID="categories-screen" title="Categories">
      {null}
    </Screen>
  );
}
