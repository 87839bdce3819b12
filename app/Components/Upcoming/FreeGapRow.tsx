import { formatDuration, formatRange, formatSpokenRange } from '@Planner/text/format';
import type { Span } from '@Planner/time/days';
import { useClockFormat } from '@Store/settingsStore';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { slimRowStyles as styles } from './slimRowStyles';
import { usePlanIn } from './usePlanIn';

export const FreeGapRow = memo(function FreeGapRow(gap: Span & { freeMinutes: number }): ReactNode {
  const format = useClockFormat();
  const free = `${formatDuration(gap.freeMinutes)} free`;
  const plan = usePlanIn(gap);
  return (
    <View testID="upcoming-slim-row" style={[styles.row, styles.betweenCards]}>
      <Touchable
        aria-label={`${free}, ${formatSpokenRange(gap, format)}. Plan something`}
        onPress={plan}
        style={styles.body}
      >
        <View style={styles.words}>
          <Text variant="label" tone="muted">
            {free}
          </Text>
          <Text variant="detail" tone="muted" numberOfLines={1}>
            {formatRange(gap, format)}
          </Text>
        </View>
        <Text variant="label" tone="accentText" style={styles.action}>
          + Plan
        </Text>
      </Touchable>
    </View>
  );
});
