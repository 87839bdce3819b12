import { ArcShape } from '@Components/ArcShape';
import type { ArcPaint } from '@Constants/Ink';
import { useTheme } from '@Hooks/useTheme';
import { sectorPath, spokePath } from '@Planner/dial/draw/paths';
import { continuesMarksPath, isUnderSeam, SEAM_WIDTH } from '@Planner/dial/draw/seam';
import { type Arc, MAX_LANES } from '@Planner/dial/layout/arcs';
import type { Band, Sector } from '@Planner/dial/layout/geometry';
import { memo, type ReactNode, useId } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';

/** The seam also cuts a running arc's outline, which lies just outside the ring. */
const SEAM_OVERHANG = 2;

/** The running arc, again, as far as the hand. */
function ElapsedPart(props: { sector: Sector; hand: number; color: string }): ReactNode {
  const { sector, hand, color } = props;
  const clip = sectorPath({ ...sector, to: hand });
  // A phone keeps the clip that it first resolved for an id, so each shape has its own.
  const id = `${useId()}${clip}`.replace(/\W/g, '');
  return (
    <>
      <Defs>
        <ClipPath id={id}>
          <Path d={clip} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${id})`}>
        <ArcShape testID="elapsed" sector={sector} color={color} />
      </G>
    </>
  );
}

interface ArcProps extends Sector {
  paint: ArcPaint;
  marks: string;
  /** It may lie over another arc. */
  isInLastLane: boolean;
  /** The hand's angle, while the event is running. */
  hand: number | undefined;
}

// Its props are plain or shared values, so that a change redraws only the arcs that it touches.
const PaintedArc = memo(function PaintedArc(props: ArcProps): ReactNode {
  const { from, to, inner, outer, paint, marks, isInLastLane, hand } = props;
  const theme = useTheme();
  const sector = { from, to, inner, outer };
  const edge = isInLastLane ? theme.track : undefined;
  return (
    <>
      <ArcShape
        testID="arc"
        sector={sector}
        color={paint.fill}
        outline={hand === undefined ? edge : theme.text}
      />
      {hand !== undefined && <ElapsedPart sector={sector} hand={hand} color={paint.elapsed} />}
      {marks !== '' && (
        <Path
          testID="continues-mark"
          d={marks}
          fill="none"
          stroke={paint.ink}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
      )}
    </>
  );
});

interface Props {
  ring: Band;
  /** In paint order. */
  arcs: readonly Arc[];
  hand: number | undefined;
  isRunning: (arc: Arc) => boolean;
  paintOf: (arc: Arc) => ArcPaint;
}

/** Goes inside the dial's drawing. */
export function PaintedArcs({ ring, arcs, hand, isRunning, paintOf }: Props): ReactNode {
  const { background } = useTheme();
  // Keyed by place, so that another day reuses the shapes instead of mounting its own.
  const draw = (arc: Arc, index: number): ReactNode => {
    const { from, to, inner, outer, lane } = arc;
    return (
      <PaintedArc
        key={index}
        {...{ from, to, inner, outer }}
        paint={paintOf(arc)}
        marks={continuesMarksPath(arc)}
        isInLastLane={lane === MAX_LANES}
        hand={isRunning(arc) ? hand : undefined}
      />
    );
  };
  return (
    <>
      {arcs.filter(isUnderSeam).map(draw)}
      <Path
        testID="seam"
        d={spokePath(0, ring.inner - SEAM_OVERHANG, ring.outer + SEAM_OVERHANG)}
        stroke={background}
        strokeWidth={SEAM_WIDTH}
      />
      {arcs.filter((arc) => !isUnderSeam(arc)).map(draw)}
    </>
  );
}
