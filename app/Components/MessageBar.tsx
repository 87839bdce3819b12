import { METRICS, RADIUS, SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import { hideNotice, type Notice } from '@Services/messages';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { withWholeTimes } from './wholeTimes';

const LINE_HEIGHT = 18;
const WORDS_HEIGHT = 48;
const OFFERS_HEIGHT = METRICS.touch + SPACE.sm;

/** Before it is measured: with two lines of words, in the standard text size. */
export const usualHeight = ({ actions }: Notice): number =>
  WORDS_HEIGHT + (actions.length > 1 ? OFFERS_HEIGHT : 0);

interface Props {
  notice: Notice;
  minHeight: number;
  /** The height that it would have without `minHeight`. */
  onContentHeight: (height: number) => void;
}

/** The last action, usually Undo, keeps its place beside the words. Any others share a row beneath. */
export function MessageBar({ notice, minHeight, onContentHeight }: Props): ReactNode {
  const styles = useStyles();
  const { message, type, actions } = notice;
  const [offers, last] = [actions.slice(0, -1), actions.at(-1)];
  return (
    <View testID="message" style={[styles.bar, { minHeight }]}>
      <View onLayout={({ nativeEvent }) => onContentHeight(nativeEvent.layout.height)}>
        <View style={styles.row}>
          <Touchable
            accessibilityHint="Hides this message"
            onPress={hideNotice}
            style={[styles.words, !last && styles.wordsAlone]}
          >
            <Text
              role="alert"
              variant="label"
              numberOfLines={type === 'danger' || type === 'warning' ? undefined : 3}
              style={[styles.text, type === 'danger' && styles.failure]}
            >
              {withWholeTimes(message)}
            </Text>
          </Touchable>
          {last && (
            <Touchable key={last.label} onPress={last.onPress} style={styles.last}>
              <Text variant="strong" style={styles.actionLabel}>
                {last.label}
              </Text>
            </Touchable>
          )}
        </View>
        {offers.length > 0 && (
          <View style={[styles.row, styles.offers]}>
            {offers.map(({ label, onPress }) => (
              <Touchable key={label} onPress={onPress} style={styles.offer}>
                <Text variant="label" numberOfLines={2} style={styles.actionLabel}>
                  {label}
                </Text>
              </Touchable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: { justifyContent: 'center', borderRadius: RADIUS.card, backgroundColor: theme.message },
  row: { flexDirection: 'row' },
  words: {
    flex: 1,
    minHeight: WORDS_HEIGHT,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    paddingVertical: (WORDS_HEIGHT - 2 * LINE_HEIGHT) / 2,
  },
  wordsAlone: { paddingRight: SPACE.md },
  text: { color: theme.onMessage, lineHeight: LINE_HEIGHT },
  failure: { color: theme.messageError },
  last: { maxWidth: '45%', paddingLeft: SPACE.md, paddingRight: SPACE.lg },
  offers: { gap: SPACE.sm - SPACE.xxs, paddingHorizontal: SPACE.sm, paddingBottom: SPACE.sm },
  offer: {
    flex: 1,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.small,
    backgroundColor: `${theme.messageAction}26`,
  },
  actionLabel: { color: theme.messageAction, textAlign: 'center' },
}));
