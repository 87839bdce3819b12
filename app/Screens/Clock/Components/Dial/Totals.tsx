import { Text } from '@Components/Text';
import { SPACE, TYPE } from '@Constants/Theme';
import { plannedMinutes } from '@Planner/lists/busyTime';
import type { Occurrence } from '@Planner/plan';
import { formatDuration } from '@Planner/text/format';
import { type Day, MINUTES_PER_DAY } from '@Planner/time/days';
import type { ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';

import { useDialTextScale } from '../../hooks/useDialTextScale';

const MAX_TOTALS_SCALE = 1.15;

interface Props {
  scale: number;
  day: Day;
  occurrences: readonly Occurrence[];
}

export function Totals({ scale, day, occurrences }: Props): ReactNode {
  const textScale = scale * Math.min(useDialTextScale(), MAX_TOTALS_SCALE);
  const sized = (variant: keyof typeof TYPE): TextProps & { variant: keyof typeof TYPE } => ({
    variant,
    allowFontScaling: false,
    style: [styles.line, { fontSize: TYPE[variant].fontSize * textScale }],
  });
  if (occurrences.length === 0) {
    return (
      <Text {...sized('label')} tone="muted">
        Tap the clock to add an event
      </Text>
    );
  }
  const planned = plannedMinutes(occurrences, day);
  return (
    <>
      <Text {...sized('caption')} tone="muted">
        <Text {...sized('title')} style={{ fontSize: TYPE.title.fontSize * textScale }}>
          {formatDuration(planned)}
        </Text>
        {'\nplanned'}
      </Text>
      <Text {...sized('caption')} tone="accentText">
        {`${formatDuration(MINUTES_PER_DAY - planned)} free`}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  line: { textAlign: 'center', paddingHorizontal: SPACE.sm, marginVertical: SPACE.xxs },
});
