import { useTheme } from '@Hooks/useTheme';
import { EVENT_COLORS } from '@Planner/categories';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

const SIDE = 96;

/** The empty list's picture: a clear dial with the outline of an arc to come, under the sun. */
export function ClearDial(): ReactNode {
  const theme = useTheme();
  const line = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return (
    <View aria-hidden>
      <Svg width={SIDE} height={SIDE} viewBox="0 0 96 96">
        <Circle cx={19} cy={23} r={10} fill={EVENT_COLORS.Yellow} />
        <Path
          d="M19 8V4M8.4 12.4 5.6 9.6M4 23H1M29.6 12.4l2.8-2.8"
          stroke={EVENT_COLORS.Yellow}
          strokeWidth={2}
          {...line}
        />
        <Circle cx={52} cy={54} r={39} fill={theme.background} />
        <Circle cx={52} cy={54} r={27} fill="none" stroke={theme.hairline} strokeWidth={16} />
        <Path d="M52 27a27 27 0 0 1 27 27" fill="none" stroke={theme.background} strokeWidth={18} />
        <Path
          d="M55 20a34 34 0 0 1 31 31H72A20 20 0 0 0 55 34Z"
          stroke={theme.accentText}
          strokeWidth={2}
          strokeDasharray="3 4"
          {...line}
        />
        <Path d="M52 43v11l-7 5" stroke={theme.text} strokeWidth={3} {...line} />
      </Svg>
    </View>
  );
}
