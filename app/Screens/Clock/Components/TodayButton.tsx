import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { RADIUS, SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import { dayOf, holds } from '@Planner/time/days';
import { useClock, useToday } from '@Store/clockStore';
import { showNow } from '@Store/viewStore';
import type { ReactNode } from 'react';

import { MAX_DIAL_TEXT_SCALE } from '../hooks/useDialTextScale';
import { useChosenPeriod } from '../hooks/usePeriod';

/** The way back from another day, or from today's other half. It sits in a corner of the dial. */
export function TodayButton(): ReactNode {
  const styles = useStyles();
  const period = useChosenPeriod();
  const isOnNow = useClock(({ minute }) => holds(period, minute));
  const name = useToday() === dayOf(period.startMinute) ? 'Now' : 'Today';
  if (isOnNow) return null;
  return (
    <Touchable aria-label={`Back to ${name.toLowerCase()}`} onPress={showNow} style={styles.button}>
      <Text
        variant="caption"
        tone="accentText"
        maxFontSizeMultiplier={MAX_DIAL_TEXT_SCALE}
        style={styles.pill}
      >
        {name}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  // On Android the dial would take the touches of a view with no drawn background; a radius is one.
  button: { position: 'absolute', borderRadius: RADIUS.pill, top: -SPACE.xs, right: SPACE.md },
  pill: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    backgroundColor: theme.card,
  },
}));
