import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { RADIUS, SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import { periodOf } from '@Planner/dial/layout/period';
import type { Occurrence } from '@Planner/plan';
import { formatCount } from '@Planner/text/format';
import { dayOf, halfOf, isAllDay, overlaps } from '@Planner/time/days';
import { showHalf } from '@Store/viewStore';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_DIAL_TEXT_SCALE } from '../hooks/useDialTextScale';
import { useShownPeriod } from '../hooks/usePeriod';

const HALVES = ['am', 'pm'] as const;

/** A dot marks the hidden half when it has events. */
export function HalfToggle({ occurrences }: { occurrences: readonly Occurrence[] }): ReactNode {
  const styles = useStyles();
  const { startMinute } = useShownPeriod();
  return (
    <View role="radiogroup" aria-label="Half of the day" style={styles.toggle}>
      <View style={styles.track} />
      {HALVES.map((half) => {
        const isShown = half === halfOf(startMinute);
        const period = periodOf(dayOf(startMinute), half, '12');
        const count = occurrences.filter((one) => !isAllDay(one) && overlaps(one, period)).length;
        return (
          <Touchable
            key={half}
            role="radio"
            aria-checked={isShown}
            aria-label={half.toUpperCase()}
            accessibilityHint={formatCount(count, 'event')}
            onPress={() => showHalf(half)}
            style={styles.half}
          >
            {isShown && <View style={styles.thumb} />}
            <Text
              variant="label"
              tone={isShown ? 'onAccent' : 'muted'}
              maxFontSizeMultiplier={MAX_DIAL_TEXT_SCALE}
            >
              {half.toUpperCase()}
            </Text>
            {!isShown && count > 0 && <View testID="hidden-half-hint" style={styles.hint} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const DOT = 5;
const pill = { position: 'absolute', borderRadius: RADIUS.pill } as const;

const useStyles = themedStyles((theme) => ({
  toggle: { flexDirection: 'row', marginRight: SPACE.xs },
  track: {
    ...pill,
    left: 0,
    right: 0,
    top: SPACE.xxs,
    bottom: SPACE.xxs,
    backgroundColor: theme.card,
  },
  half: { alignItems: 'center', paddingHorizontal: SPACE.sm },
  thumb: { ...pill, left: 3, right: 3, top: 5, bottom: 5, backgroundColor: theme.accent },
  hint: { ...pill, bottom: 6, width: DOT, height: DOT, backgroundColor: theme.accentText },
}));
