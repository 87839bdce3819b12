import { newSlotAt } from '@Planner/editor/newSlot';
import { formatDuration, formatRange, formatSpokenRange } from '@Planner/text/format';
import { clipTo, type Span } from '@Planner/time/days';
import { useNavigation } from '@react-navigation/native';
import { useClockFormat } from '@Store/settingsStore';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { slimRowStyles as styles } from './slimRowStyles';

export const FreeGapRow = memo(function FreeGapRow(gap: Span & { freeMinutes: number }): ReactNode {
  const navigation = useNavigation();
  const format = useClockFormat();
  const free = `${formatDuration(gap.freeMinutes)} free`;
  const plan = (): void =>
    navigation.navigate('Editor', { mode: 'new', span: clipTo(newSlotAt(gap.startMinute), gap) });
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
          <Text variant="detail" tone="muted">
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
