import { METRICS } from '@Constants/Theme';
import GLYPHS from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { useTheme } from '@Hooks/useTheme';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { Tone } from './Text';

export type IconName = keyof typeof GLYPHS;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** For an icon on a fill that the tones do not cover. */
  color?: string;
}

/** Decoration: whatever holds it carries the label. */
export function Icon({ name, size = METRICS.icon, tone = 'text', color }: Props): ReactNode {
  const theme = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[styles.glyph, { fontSize: size, width: size, color: color ?? theme[tone] }]}
    >
      {String.fromCodePoint(GLYPHS[name])}
    </Text>
  );
}

const styles = StyleSheet.create({ glyph: { fontFamily: 'Ionicons' } });
