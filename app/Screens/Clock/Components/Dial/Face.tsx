import { DialCanvas } from '@Components/DialCanvas';
import { TYPEFACE } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import { sectorPath, spokePath } from '@Planner/dial/draw/paths';
import { FULL_TURN, pointAt, ringFor } from '@Planner/dial/layout/geometry';
import { memo, type ReactNode } from 'react';
import { G, Path, Text } from 'react-native-svg';

export const NUMERAL_OFFSET = 22;
const TICK = { gap: 4, minor: 8, major: 11 };
const MAJOR_EVERY_HOURS = 3;

/** The track, with a tick and a numeral for each hour. */
export const Face = memo(function Face(props: { size: number; hours: number }): ReactNode {
  const { size, hours } = props;
  const theme = useTheme();
  const ring = ringFor(size);
  const angles = Array.from({ length: hours }, (_, hour) => (hour / hours) * FULL_TURN);
  return (
    <DialCanvas size={size}>
      <Path d={sectorPath({ ...ring, from: 0, to: FULL_TURN })} fill={theme.track} />
      <Path
        d={angles.map((angle) => spokePath(angle, ring.inner, ring.outer)).join('')}
        stroke={theme.hairline}
        strokeOpacity={0.55}
      />
      {angles.map((angle, hour) => {
        const isMajor = hour % MAJOR_EVERY_HOURS === 0;
        const color = isMajor ? theme.text : theme.muted;
        const fontSize = isMajor ? 13 : 11;
        const { x, y } = pointAt(angle, ring.outer + NUMERAL_OFFSET);
        const tickEnd = ring.outer + (isMajor ? TICK.major : TICK.minor);
        return (
          <G key={hour}>
            <Path
              testID="hour-tick"
              d={spokePath(angle, ring.outer + TICK.gap, tickEnd)}
              stroke={color}
              strokeWidth={1.5}
              strokeLinecap="round"
            />
            <Text
              x={x}
              y={y + fontSize * 0.35}
              textAnchor="middle"
              fontFamily={isMajor ? TYPEFACE.semiBold : TYPEFACE.regular}
              fontSize={fontSize}
              fill={color}
            >
              {String(hours === 12 && hour === 0 ? 12 : hour)}
            </Text>
          </G>
        );
      })}
    </DialCanvas>
  );
});
