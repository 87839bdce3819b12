import { RADIUS, SPACE } from '@Constants/Theme';
import { formatDuration, formatTime } from '@Planner/text/format';
import type { Span } from '@Planner/time/days';
import { useClockFormat } from '@Store/settingsStore';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useCompactRowStyles } from './compactRowStyles';
import { usePlanIn } from './usePlanIn';

/** Stands in the running event's place while nothing is on. */
export const FreeNowRow = memo(function FreeNowRow(
  gap: Span & { freeMinutes: number | null },
): ReactNode {
  const { freeMinutes } = gap;
  const styles = useCompactRowStyles();
  const format = useClockFormat();
  const plan = usePlanIn(gap);
  const [free, until] =
    freeMinutes === null
      ? ['Free now', 'Nothing more today']
      : [`Free now · ${formatDuration(freeMinutes)}`, `Until ${formatTime(gap.endMinute, format)}`];
  return (
    <View testID="free-now" style={[styles.row, styles.outlined]}>
      <Touchable aria-label={`${free}. ${until}`} onPress={plan} style={styles.body}>
        <Text variant="strong" numberOfLines={1} style={styles.title}>
          {free}
        </Text>
        <Text variant="detail" tone="muted" numberOfLines={1} style={styles.detail}>
          {until}
        </Text>
      </Touchable>
      <Touchable aria-label="Plan" onPress={plan} style={own.plan}>
        <Text variant="label" tone="accentText">
          + Plan
        </Text>
      </Touchable>
    </View>
  );
});

const own = StyleSheet.create({ plan: { paddingHorizontal: SPACE.md, borderRadius: RADIUS.card } });
