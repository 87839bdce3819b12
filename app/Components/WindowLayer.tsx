import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface Props {
  /** Keeps VoiceOver inside it. */
  isModal: boolean;
  children: ReactNode;
}

/** On iOS a view hosted at the root would lie behind the editor, which is a native modal. */
export function WindowLayer({ isModal, children }: Props): ReactNode {
  if (Platform.OS !== 'ios') return children;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={isModal}>
      {children}
    </FullWindowOverlay>
  );
}
