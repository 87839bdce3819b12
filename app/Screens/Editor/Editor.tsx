import { Screen } from '@Components/Screen';
import type { ReactNode } from 'react';

export function Editor(): ReactNode {
  return (
    <Screen testID="editor-screen" title="Editor">
      {null}
    </Screen>
  );
}
