import { ArcShape } from '@Components/ArcShape';
import { DialCanvas } from '@Components/DialCanvas';
import { TYPEFACE } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import { EVENT_COLORS } from '@Planner/categories';
import { sectorPath } from '@Planner/dial/draw/paths';
import { FULL_TURN, pointAt } from '@Planner/dial/layout/geometry';
import { periodOf, sectorFor } from '@Planner/dial/layout/period';
import type { ClockFormat } from '@Planner/text/format';
import { type Minute, MINUTES_PER_HOUR, overlaps } from '@Planner/time/days';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Text } from 'react-native-svg';

const METRICS = 128;
const RING = { inner: 22, outer: 47 };
const NUMERALS = { '12': ['12', '3', '6', '9'], '24': ['0', '6', '12', '18'] };

const block = (
  fromHour: number,
  toHour: number,
  color: string,
): { startMinute: Minute; endMinute: Minute; color: string } => ({
  startMinute: fromHour * MINUTES_PER_HOUR,
  endMinute: toHour * MINUTES_PER_HOUR,
  color,
});

const SAMPLE_DAY = [
  block(0, 7, EVENT_COLORS.Violet),
  block(9, 12, EVENT_COLORS.Indigo),
  block(12, 13.5, EVENT_COLORS.Orange),
  block(14, 17, EVENT_COLORS.Blue),
  block(19, 21.5, EVENT_COLORS.Pink),
];

/** The same day as each kind of clock would draw it. */
export function SampleDial({ format }: { format: ClockFormat }): ReactNode {
  const theme = useTheme();
  const period = periodOf(0, 'pm', format);
  return (
    <View style={styles.dial}>
      <DialCanvas size={METRICS}>
        <Path d={sectorPath({ ...RING, from: 0, to: FULL_TURN })} fill={theme.background} />
        {SAMPLE_DAY.filter((span) => overlaps(span, period)).map((span) => (
          <ArcShape key={span.color} sector={sectorFor(span, period, RING)} color={span.color} />
        ))}
        {NUMERALS[format].map((numeral, quarter) => {
          const { x, y } = pointAt((quarter * FULL_TURN) / 4, RING.outer + 9);
          return (
            <Text
              key={numeral}
              x={x}
              y={y + 4}
              textAnchor="middle"
              fontFamily={TYPEFACE.medium}
              fontSize={11}
              fill={theme.muted}
            >
              {numeral}
            </Text>
          );
        })}
      </DialCanvas>
    </View>
  );
}

const styles = StyleSheet.create({ dial: { width: METRICS, height: METRICS } });
