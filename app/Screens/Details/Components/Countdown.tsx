import { Text } from '@Components/Text';
import { SPACE } from '@Constants/Theme';
import { formatCount } from '@Planner/text/format';
import type { Span } from '@Planner/time/days';
import { timeLeft } from '@Planner/time/timeLeft';
import { useClock } from '@Store/clockStore';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const LEADS = { start: 'Starts in', end: 'Now · ends in' } as const;

export function Countdown({ span }: { span: Span }): ReactNode {
  const { instantMs, timeZone } = useClock();
  const left = timeLeft(span, instantMs, timeZone);
  if (!left) {
    return (
      <Text variant="display" tone="muted" style={styles.centred}>
        Ended
      </Text>
    );
  }

  const spoken = left.parts.map(({ amount, unit }) => formatCount(amount, unit)).join(' ');
  return (
    <View accessible role="timer" aria-label={`${LEADS[left.to]} ${spoken}`}>
      <Text variant="label" tone="accentText" style={styles.centred}>
        {LEADS[left.to]}
      </Text>
      <View style={styles.parts}>
        {left.parts.map(({ amount, unit }) => (
          <Text key={unit} variant="display" style={styles.amount}>
            {amount}
            <Text variant="heading" tone="muted">
              {unit[0]}
            </Text>
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  parts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACE.md },
  amount: { fontVariant: ['tabular-nums'] },
});
