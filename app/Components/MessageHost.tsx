import { METRICS, MOTION, RADIUS, SPACE } from '@Constants/Theme';
import { useTabBarClearance } from '@Hooks/useTabBarClearance';
import { themedStyles } from '@Hooks/useTheme';
import { hideNotice, type Notice } from '@Services/messages';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import FlashMessage, { type MessageComponentProps } from 'react-native-flash-message';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Text } from './Text';
import { Touchable } from './Touchable';

/** The app's one message, above the tab bar and so clear of the dial. */
export function MessageHost(): ReactNode {
  const bottom = useTabBarClearance();
  // The library's own fade-out would clear a message that arrives while it runs.
  return <FlashMessage animated={false} position={{ bottom }} MessageComponent={Message} />;
}

function Message({ message }: MessageComponentProps): ReactNode {
  const styles = useStyles();
  const { message: text, type, actions } = message as Notice;
  return (
    <Animated.View testID="message" entering={FadeIn.duration(MOTION.quickMs)} style={styles.bar}>
      <Touchable accessibilityHint="Hides this message" onPress={hideNotice} style={styles.words}>
        <Text
          role="alert"
          variant="label"
          numberOfLines={type === 'danger' ? undefined : 3}
          style={type === 'danger' ? styles.failure : styles.text}
        >
          {text}
        </Text>
      </Touchable>
      <View style={styles.actions}>
        {actions.map(({ label, onPress }) => (
          <Touchable key={label} onPress={onPress} style={styles.action}>
            <Text variant="strong" style={styles.actionLabel}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </Animated.View>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginHorizontal: METRICS.gutter,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xxs,
    borderRadius: RADIUS.card,
    backgroundColor: theme.message,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: '55%', padding: SPACE.sm },
  text: { color: theme.onMessage },
  failure: { color: theme.messageError },
  actions: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  action: { flexShrink: 1, paddingHorizontal: SPACE.sm },
  actionLabel: { color: theme.messageAction },
}));
