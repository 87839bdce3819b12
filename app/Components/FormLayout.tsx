import { METRICS, SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import { type ReactNode, type Ref, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface Props {
  /** The fixed buttons, which ride on top of the keyboard. */
  footer: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** Scrolling content over a fixed footer. The keyboard hides neither the focused field nor it. */
export function FormLayout({ footer, scrollRef, children }: Props): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + SPACE.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <View
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: bottom + SPACE.md }]}
        >
          {footer}
        </View>
      </KeyboardStickyView>
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  content: { gap: SPACE.lg, padding: METRICS.gutter },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: METRICS.gutter,
    paddingTop: SPACE.sm,
    backgroundColor: theme.background,
  },
}));
