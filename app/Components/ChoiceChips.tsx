import { SPACE } from '@Constants/Theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from './Chip';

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
  /** Fits many short labels in one row. */
  isSnug?: boolean;
}

/** One choice among a few, as pills that wrap. */
export function ChoiceChips<Value>(props: Props<Value>): ReactNode {
  const { label, choices, value, onChange, isSnug } = props;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, !isSnug && styles.spaced]}>
      {choices.map((choice) => (
        <Chip
          key={String(choice.value)}
          role="radio"
          label={choice.label}
          color={choice.color}
          isChosen={choice.value === value}
          isSnug={isSnug}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  spaced: { columnGap: SPACE.sm },
});
