import { useTheme } from '@Hooks/useTheme';
import { curvePath } from '@Planner/dial/draw/paths';
import { pointAt } from '@Planner/dial/layout/geometry';
import { memo, type ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

const RADIUS = { idle: 10, held: 13 };

interface Props {
  testID: string;
  /** The angle of the end that it moves, and how many degrees from there it sits. */
  endAngle: number;
  spread: number;
  radius: number;
  isHeld: boolean;
}

export const Handle = memo(function Handle({
  testID,
  endAngle,
  spread,
  radius,
  isHeld,
}: Props): ReactNode {
  const theme = useTheme();
  const { x, y } = pointAt(endAngle + spread, radius);
  return (
    <>
      {spread !== 0 && (
        <Path
          d={curvePath(endAngle, endAngle + spread, radius)}
          fill="none"
          stroke={theme.accentText}
          strokeWidth={2}
        />
      )}
      <Circle
        testID={testID}
        cx={x}
        cy={y}
        r={isHeld ? RADIUS.held : RADIUS.idle}
        fill={theme.onAccent}
        stroke={theme.accent}
        strokeWidth={3}
      />
    </>
  );
});
