import { inkOn } from '@Constants/Ink';
import { RADIUS, SPACE } from '@Constants/Theme';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  /** Shown as a dot, and as the fill once chosen. */
  color?: string;
}

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice among a few, as pills that wrap. */
export function ChoiceChips<Value>({ label, choices, value, onChange }: Props<Value>): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map((choice) => {
        const isChosen = choice.value === value;
        const fill = choice.color ?? theme.accent;
        return (
          <Touchable
            key={String(choice.value)}
            role="radio"
            aria-checked={isChosen}
            aria-label={choice.label}
            onPress={() => onChange(choice.value)}
            style={styles.target}
          >
            <View style={[styles.chip, isChosen && { backgroundColor: fill }]}>
              {choice.color && (
                <View style={[styles.dot, { backgroundColor: isChosen ? inkOn(fill) : fill }]} />
              )}
              <Text variant="label" style={[styles.label, isChosen && { color: inkOn(fill) }]}>
                {choice.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  target: { maxWidth: '100%', paddingVertical: SPACE.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm + 1,
    borderRadius: RADIUS.pill,
    backgroundColor: theme.card,
  },
  dot: { width: SPACE.sm, height: SPACE.sm, borderRadius: RADIUS.pill },
  label: { flexShrink: 1 },
}));
