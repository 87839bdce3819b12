import { DialCanvas } from '@Components/DialCanvas';
import { quieter } from '@Constants/Ink';
import { useTheme } from '@Hooks/useTheme';
import { handPath } from '@Planner/dial/draw/hand';
import { type Arc, inPaintOrder } from '@Planner/dial/layout/arcs';
import { pointAt, ringFor } from '@Planner/dial/layout/geometry';
import { angleAt, type Period } from '@Planner/dial/layout/period';
import { titlesFor } from '@Planner/dial/layout/titles';
import { holds } from '@Planner/time/days';
import { useClock } from '@Store/clockStore';
import { memo, type ReactNode, useMemo } from 'react';
import { Circle, Path } from 'react-native-svg';

import { useDialTextScale } from '../../hooks/useDialTextScale';
import { PaintedArcs } from './PaintedArcs';

const HAND_OVERHANG = 7;
const HAND_TIP_RADIUS = 4.5;

interface Props {
  size: number;
  arcs: readonly Arc[];
  period: Period;
}

/** The arcs, their titles and the now hand. A drag is drawn over it and never redraws it. */
export const DayLayer = memo(function DayLayer({ size, arcs, period }: Props): ReactNode {
  const theme = useTheme();
  const now = useClock(({ minute }) => minute);
  const textScale = useDialTextScale();
  const painted = useMemo(() => inPaintOrder(arcs), [arcs]);
  const titles = useMemo(() => titlesFor(painted, textScale), [painted, textScale]);

  const colorOf = ({ occurrence: { color, endMinute } }: Arc): string =>
    endMinute <= now ? quieter(color, theme) : color;
  const ring = ringFor(size);
  const reach = { inner: ring.inner - 2, outer: ring.outer + HAND_OVERHANG };
  const angle = angleAt(now, period);
  const tip = pointAt(angle, reach.outer);

  return (
    <>
      <PaintedArcs size={size} arcs={painted} titles={titles} colorOf={colorOf} />
      {holds(period, now) && (
        <DialCanvas size={size}>
          <Path
            testID="now-hand"
            d={handPath(angle, reach, titles)}
            stroke={theme.text}
            strokeWidth={2}
            strokeLinecap="round"
          />
          <Circle cx={tip.x} cy={tip.y} r={HAND_TIP_RADIUS} fill={theme.text} />
        </DialCanvas>
      )}
    </>
  );
});
