import { inkOn } from '@Constants/Ink';
import { METRICS, RADIUS, SPACE } from '@Constants/Theme';
import { EVENT_COLORS, isSameColor } from '@Planner/categories';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field } from './Field';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  value: string;
  onChange: (color: string) => void;
}

const PALETTE = Object.entries<string>(EVENT_COLORS);

export function ColorSwatches({ value, onChange }: Props): ReactNode {
  // A colour from a calendar file stays on offer after another is tried.
  const [original, setOriginal] = useState<string | null>(null);
  const isInPalette = PALETTE.some(([, color]) => isSameColor(color, value));
  if (!isInPalette && value !== original) setOriginal(value);
  const swatches = original ? [...PALETTE, ['Original colour', original] as const] : PALETTE;
  return (
    <Field label="Colour">
      <View role="radiogroup" aria-label="Colour" style={styles.group}>
        {swatches.map(([name, color]) => {
          const isChosen = isSameColor(color, value);
          return (
            <Touchable
              key={name}
              role="radio"
              aria-label={name}
              aria-checked={isChosen}
              onPress={() => onChange(color)}
              style={styles.target}
            >
              <View style={[styles.swatch, { backgroundColor: color }]}>
                {isChosen && <Icon name="checkmark" color={inkOn(color)} />}
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The targets reach a little into the gutters, so that eight fit across a 360 dp phone.
  group: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -SPACE.xs, marginRight: -SPACE.md },
  target: { alignItems: 'center' },
  swatch: {
    width: METRICS.touch - SPACE.sm,
    height: METRICS.touch - SPACE.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
