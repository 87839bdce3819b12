import { METRICS } from '@Constants/Theme';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '@Hooks/useTheme';
import type { ReactNode } from 'react';

import type { Tone } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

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
  return <Ionicons aria-hidden name={name} size={size} color={color ?? theme[tone]} />;
}
