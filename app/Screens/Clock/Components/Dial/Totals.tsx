import { Text } from '@Components/Text';
import { SPACE, TYPE } from '@Constants/Theme';
import { plannedMinutes } from '@Planner/lists/busyTime';
import type { Occurrence } from '@Planner/plan';
import { formatDuration, formatTime } from '@Planner/text/format';
import { type Day, dayOf, MINUTES_PER_DAY } from '@Planner/time/days';
import { useClock } from '@Store/clockStore';
import { useClockFormat } from '@Store/settingsStore';
import type { ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';

import { useDialTextScale } from '../../hooks/useDialTextScale';
import { DaySlide } from '../DaySlide';

const MAX_TOTALS_SCALE = 1.1;

type Variant = keyof typeof TYPE;

interface Props {
  scale: number;
  day: Day;
  occurrences: readonly Occurrence[];
}

/** The centre at rest: today's time in digits, and the day's planned and free time. */
export function Totals({ scale, day, occurrences }: Props): ReactNode {
  const format = useClockFormat();
  const time = useClock(({ minute }) => dayOf(minute) === day && formatTime(minute, format));
  const textScale = Math.min(useDialTextScale(), MAX_TOTALS_SCALE);
  const sized = (variant: Variant): TextProps & { variant: Variant } => {
    const fontSize = Math.max(TYPE[variant].fontSize * scale, TYPE.caption.fontSize) * textScale;
    return {
      variant,
      allowFontScaling: false,
      style: { fontSize, textAlign: 'center' },
    };
  };
  const planned = plannedMinutes(occurrences, day);
  return (
    <DaySlide day={day} style={styles.lines}>
      {time !== false && (
        <Text testID="time-now" {...sized('label')}>
          {time}
        </Text>
      )}
      {occurrences.length === 0 ? (
        <Text {...sized('label')} tone="muted">
          Tap the clock to add an event
        </Text>
      ) : (
        <>
          <Text {...sized('caption')} tone="muted">
            <Text {...sized('title')}>{formatDuration(planned)}</Text>
            {'\nplanned'}
          </Text>
          <Text {...sized('caption')} tone="accentText">
            {`${formatDuration(MINUTES_PER_DAY - planned)} free`}
          </Text>
        </>
      )}
    </DaySlide>
  );
}

const styles = StyleSheet.create({ lines: { paddingHorizontal: SPACE.sm } });
