import { useTheme } from '@Hooks/useTheme';
import { handMarkersPath, handPath } from '@Planner/dial/draw/hand';
import type { Band, Sector } from '@Planner/dial/layout/geometry';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

const WIDTH = 2;
/** An edge in the background's colour, which sets the hand off from any arc. */
const EDGE = 0.75;

interface Props {
  angle: number;
  ring: Band;
  /** What the line breaks around. */
  obstacles: readonly Sector[];
}

/** Goes inside the dial's drawing. Its markers show even where a title breaks the whole line. */
export function NowHand({ angle, ring, obstacles }: Props): ReactNode {
  const { text, background } = useTheme();
  const line = handPath(angle, ring, obstacles);
  const markers = handMarkersPath(angle, ring);
  const round = { strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return (
    <>
      <Path d={line + markers} stroke={background} strokeWidth={WIDTH + EDGE * 2} {...round} />
      <Path testID="now-hand" d={line} stroke={text} strokeWidth={WIDTH} {...round} />
      <Path
        testID="now-marker"
        d={markers}
        fill={text}
        stroke={text}
        strokeWidth={WIDTH}
        {...round}
      />
    </>
  );
}
