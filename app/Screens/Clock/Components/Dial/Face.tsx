import { DialCanvas } from '@Components/DialCanvas';
import { TYPEFACE } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import { sectorPath, spokePath } from '@Planner/dial/draw/paths';
import { SEAM_WIDTH } from '@Planner/dial/draw/seam';
import { FULL_TURN, ringFor } from '@Planner/dial/layout/geometry';
import { numeralRadius, numeralsFor } from '@Planner/dial/layout/numerals';
import { Fragment, memo, type ReactNode } from 'react';
import { Path, Text } from 'react-native-svg';

import { BASELINE_DROP } from './ArcTitle';

/** A tick starts this far from the ring, and stops this far short of its numeral's middle. */
const TICK = { gap: 3, minor: 13, major: 11 };

/** The track, with a tick and a numeral for each hour. */
export const Face = memo(function Face(props: { size: number; hours: number }): ReactNode {
  const { size, hours } = props;
  const theme = useTheme();
  const ring = ringFor(size);
  const numerals = numeralsFor(ring, hours);
  return (
    <DialCanvas size={size}>
      <Path d={sectorPath({ ...ring, from: 0, to: FULL_TURN })} fill={theme.track} />
      <Path
        d={numerals.map(({ angle }) => spokePath(angle, ring.inner, ring.outer)).join('')}
        stroke={theme.hairline}
        strokeOpacity={0.55}
      />
      <Path
        d={spokePath(0, ring.inner - 1, ring.outer + 1)}
        stroke={theme.background}
        strokeWidth={SEAM_WIDTH}
      />
      {numerals.map(({ text, angle, x, y, isMajor, fontSize }) => {
        const color = isMajor ? theme.text : theme.muted;
        const tickEnd = numeralRadius(ring) - (isMajor ? TICK.major : TICK.minor);
        return (
          <Fragment key={text}>
            <Path
              testID="hour-tick"
              d={spokePath(angle, ring.outer + TICK.gap, tickEnd)}
              stroke={color}
              strokeWidth={1.5}
              strokeLinecap="round"
            />
            <Text
              testID="numeral"
              x={x}
              y={y + fontSize * BASELINE_DROP}
              textAnchor="middle"
              fontFamily={isMajor ? TYPEFACE.semiBold : TYPEFACE.regular}
              fontSize={fontSize}
              fill={color}
            >
              {text}
            </Text>
          </Fragment>
        );
      })}
    </DialCanvas>
  );
});
