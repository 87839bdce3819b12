import { METRICS, MOTION, OPACITY, RADIUS, SPACE } from '@Constants/Theme';
import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useBackButton } from '@Hooks/useBackButton';
import { useModalFocus } from '@Hooks/useModalFocus';
import { themedStyles } from '@Hooks/useTheme';
import { countOpenSheet } from '@Store/sheetStore';
import { raiseShield } from '@Store/tapStore';
import { type ReactNode, useEffect, useId, useLayoutEffect, useMemo, useState } from 'react';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { Easing, FadeIn, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './Text';
import { WindowLayer } from './WindowLayer';

interface Props {
  title: string;
  /** The user swiped it away, tapped outside it or went back. */
  onDismiss: () => void;
  /** The content takes vertical swipes, so they do not close the sheet. */
  hasOwnGestures?: boolean;
  children: ReactNode;
}

const ANIMATION = { duration: MOTION.fadeMs, easing: Easing.out(Easing.cubic) };
const USUAL_HEIGHT = 320;
const NO_OFFSET = { top: 0, right: 0, bottom: 0, left: 0 };

/**
 * A bottom sheet that is open for as long as it is mounted. It is not the library's modal, which
 * can be left stuck on the screen if it is unmounted while it opens.
 */
export function Sheet({ title, onDismiss, hasOwnGestures, children }: Props): ReactNode {
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top + SPACE.xl;
  // Left to measure these itself, the library waits some ten frames before it moves. So the sheet
  // sets off on estimates, which are corrected on the way.
  const room = useSharedValue({
    height: useWindowDimensions().height - topInset,
    offset: NO_OFFSET,
  });
  const [height, setHeight] = useState(USUAL_HEIGHT);
  const snapPoints = useMemo(() => [height], [height]);
  // The portal would otherwise reuse the views of the sheet that this one replaces.
  const id = useId();
  useEffect(() => countOpenSheet(), []);
  useEffect(() => Keyboard.dismiss(), []);
  useBackButton(true, onDismiss);

  return (
    <Portal>
      <WindowLayer key={id} isModal>
        <GestureHandlerRootView style={styles.layer}>
          <Animated.View entering={FadeIn.duration(MOTION.fadeMs)} style={StyleSheet.absoluteFill}>
            <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={styles.scrim} />
          </Animated.View>
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose
            enableContentPanningGesture={!hasOwnGestures}
            enableDynamicSizing={false}
            snapPoints={snapPoints}
            containerLayoutState={room}
            topInset={topInset}
            animationConfigs={ANIMATION}
            handleComponent={null}
            backgroundComponent={Background}
            onClose={onDismiss}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View
                onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || USUAL_HEIGHT)}
              >
                <Dialog title={title} onDismiss={onDismiss}>
                  {children}
                </Dialog>
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </GestureHandlerRootView>
      </WindowLayer>
    </Portal>
  );
}

function Dialog({ title, onDismiss, children }: Props): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const dialog = useModalFocus();
  useLayoutEffect(() => {
    raiseShield();
    return raiseShield;
  }, []);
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

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

const useStyles = themedStyles((theme) => ({
  // Above the message, which its library puts at 99.
  layer: { ...StyleSheet.absoluteFill, zIndex: 100 },
  scrim: { flex: 1, backgroundColor: theme.scrim, opacity: OPACITY.scrim },
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: theme.background,
  },
  grip: {
    alignSelf: 'center',
    width: METRICS.touch,
    height: SPACE.xs,
    marginVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: theme.hairline,
  },
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, outlineStyle: 'solid', outlineWidth: 0 },
}));
