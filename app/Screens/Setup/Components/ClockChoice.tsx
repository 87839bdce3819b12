import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { RADIUS, SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import { updateSettings, useClockFormat } from '@Store/settingsStore';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SampleDial } from './SampleDial';

const CLOCKS = [
  { format: '12', summary: 'Half a day at a time, like a watch' },
  { format: '24', summary: 'The whole day in one turn' },
] as const;

export function ClockChoice(): ReactNode {
  const styles = useStyles();
  const chosen = useClockFormat();
  return (
    <View role="radiogroup" aria-label="Clock format" style={styles.choices}>
      {CLOCKS.map(({ format, summary }) => (
        <Touchable
          key={format}
          role="radio"
          aria-checked={format === chosen}
          aria-label={`${format}-hour`}
          accessibilityHint={summary}
          onPress={() => updateSettings({ clockFormat: format })}
          style={[styles.card, format === chosen && styles.chosen]}
        >
          <SampleDial format={format} />
          <Text variant="strong">{`${format}-hour`}</Text>
          <Text variant="detail" tone="muted" style={styles.summary}>
            {summary}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  choices: { flexDirection: 'row', gap: SPACE.md },
  card: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: theme.card,
    backgroundColor: theme.card,
  },
  chosen: { borderColor: theme.accentText },
  summary: { textAlign: 'center' },
}));
