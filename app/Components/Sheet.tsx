import { MOTION, OPACITY, RADIUS, SIZE, SPACE } from '@Constants/Theme';
import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useBackButton } from '@Hooks/useBackButton';
import { useModalFocus } from '@Hooks/useModalFocus';
import { themedStyles } from '@Hooks/useTheme';
import { type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { Text } from './Text';

interface Props {
  title: string;
  /** The user swiped it away, tapped outside it or went back. */
  onDismiss: () => void;
  /** The content takes vertical swipes, so they do not close the sheet. */
  hasOwnGestures?: boolean;
  children: ReactNode;
}

const ANIMATION = { duration: MOTION.fadeMs };

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({ title, onDismiss, hasOwnGestures, children }: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  const sheet = useRef<BottomSheetModal>(null);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    Keyboard.dismiss();
    sheet.current?.present();
    return () => {
      isMounted.current = false;
    };
  }, []);
  useBackButton(true, onDismiss);

  return (
    <BottomSheetModal
      ref={sheet}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enableContentPanningGesture={!hasOwnGestures}
      stackBehavior="push"
      topInset={top + SPACE.xl}
      animationConfigs={ANIMATION}
      handleComponent={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      containerComponent={Platform.OS === 'ios' ? AboveNativeModals : undefined}
      onDismiss={() => isMounted.current && onDismiss()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Dialog title={title} onDismiss={onDismiss}>
          {children}
        </Dialog>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Dialog({ title, onDismiss, children }: Props): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const dialog = useModalFocus();
  return (
    <View
      ref={dialog}
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onDismiss}
      style={[styles.content, { paddingBottom: bottom + SPACE.lg }]}
    >
      <View style={styles.grip} />
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={OPACITY.scrim}
      accessibilityLabel="Dismiss"
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

// On iOS a sheet hosted at the root would open behind the editor, which is a native modal.
function AboveNativeModals({ children }: PropsWithChildren): ReactNode {
  return (
    <FullWindowOverlay>
      <GestureHandlerRootView style={StyleSheet.absoluteFill}>{children}</GestureHandlerRootView>
    </FullWindowOverlay>
  );
}

const useStyles = themedStyles((theme) => ({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: theme.background,
  },
  grip: {
    alignSelf: 'center',
    width: SIZE.touch,
    height: SPACE.xs,
    marginVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: theme.hairline,
  },
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, outlineWidth: 0 },
}));
