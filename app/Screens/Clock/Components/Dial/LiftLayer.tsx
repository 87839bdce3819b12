import { ArcShape } from '@Components/ArcShape';
import { DialCanvas } from '@Components/DialCanvas';
import { inkOn } from '@Constants/Ink';
import { OPACITY } from '@Constants/Theme';
import { useBackButton } from '@Hooks/useBackButton';
import { useTheme } from '@Hooks/useTheme';
import { liftedSectors } from '@Planner/dial/draw/lift';
import { sectorPath } from '@Planner/dial/draw/paths';
import type { Arc } from '@Planner/dial/layout/arcs';
import { type Band, FULL_TURN, middleRadius, ringFor } from '@Planner/dial/layout/geometry';
import type { Period } from '@Planner/dial/layout/period';
import { titlesFor } from '@Planner/dial/layout/titles';
import { handleSpread, isDraggable } from '@Planner/dial/touch/grips';
import { overlaps } from '@Planner/time/days';
import { useSelection } from '@Store/selectionStore';
import { memo, type ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { useDialTextScale } from '../../hooks/useDialTextScale';
import { abandon } from '../../touch/dialTouches';
import { type DragPreview, useDrag } from '../../touch/dragStore';
import { CurvedTitle, StraightTitle } from './ArcTitle';
import { Handle } from './Handle';

interface Props {
  size: number;
  period: Period;
  selected: Arc | undefined;
}

/** The selected or dragged arc, over a veil: the only drawing that changes during a drag. */
export function LiftLayer({ size, period, selected }: Props): ReactNode {
  const preview = useDrag((state) => state.preview);
  const isOnlyHighlighted = useSelection((view) => view.isOnlyHighlighted);
  useBackButton(preview !== null, abandon);
  const resting = selected && { arc: selected, span: selected.occurrence, period };
  const lift = preview ?? resting;
  if (!lift) return null;
  const { arc } = lift;
  const hasGhost = arc && overlaps(arc, lift.period);
  return (
    <>
      <Veil size={size} ghost={hasGhost ? arc : null} />
      <LiftedArc
        size={size}
        {...lift}
        hasHandles={!!arc && isDraggable(arc) && (!!preview || !isOnlyHighlighted)}
      />
    </>
  );
}

const Veil = memo(function Veil({ size, ghost }: { size: number; ghost: Arc | null }): ReactNode {
  const theme = useTheme();
  const ring = sectorPath({ ...ringFor(size), from: 0, to: FULL_TURN });
  return (
    <DialCanvas size={size}>
      <Path d={ring} fill={theme.track} fillOpacity={OPACITY.veil} />
      {ghost && (
        <>
          <Path d={sectorPath(ghost)} fill={theme.track} />
          <Path
            testID="ghost"
            d={sectorPath(ghost, 1.5)}
            fill="none"
            stroke={theme.muted}
            strokeDasharray={[4, 3]}
          />
        </>
      )}
    </DialCanvas>
  );
});

type LiftedProps = Pick<DragPreview, 'arc' | 'span' | 'period'> & {
  size: number;
  hasHandles: boolean;
  grip?: DragPreview['grip'];
};

function LiftedArc({ size, arc, span, period, grip, hasHandles }: LiftedProps): ReactNode {
  const theme = useTheme();
  const textScale = useDialTextScale();
  const band: Band = arc ?? ringFor(size);
  const color = arc?.occurrence.color ?? theme.accent;
  const { whole, shown, hasStart, hasEnd } = liftedSectors(span, period, band);
  const marks = { continuesBefore: false, continuesAfter: false };
  const [title] = arc ? titlesFor([{ ...arc, ...shown, ...marks }], textScale) : [];
  // Fixed at the lift, so that a handle stays under the finger as the arc grows.
  const spread = arc ? handleSpread(arc) : 0;
  const radius = middleRadius(band);

  return (
    <>
      <DialCanvas size={size}>
        {grip && !(hasStart && hasEnd) && (
          <Path d={sectorPath(whole)} fill={color} fillOpacity={OPACITY.veil} />
        )}
        <ArcShape testID="lifted-arc" sector={shown} color={color} outline={theme.text} />
        {title?.run === 'curved' && <CurvedTitle title={title} ink={inkOn(color)} />}
        {hasHandles && (hasStart || grip === 'start') && (
          <Handle
            testID="start-handle"
            endAngle={whole.from}
            spread={-spread}
            radius={radius}
            isHeld={grip === 'start'}
          />
        )}
        {hasHandles && (hasEnd || grip === 'end') && (
          <Handle
            testID="end-handle"
            endAngle={whole.to}
            spread={spread}
            radius={radius}
            isHeld={grip === 'end'}
          />
        )}
      </DialCanvas>
      {title && title.run !== 'curved' && <StraightTitle title={title} ink={inkOn(color)} />}
    </>
  );
}
