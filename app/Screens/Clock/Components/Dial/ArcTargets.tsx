import { METRICS, RADIUS } from '@Constants/Theme';
import type { Arc } from '@Planner/dial/layout/arcs';
import { distanceBetween, sectorCentre } from '@Planner/dial/layout/geometry';
import { isDraggable } from '@Planner/dial/touch/grips';
import type { DialScene } from '@Planner/dial/touch/scene';
import { arcLabel } from '@Planner/text/dialText';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLastOffers } from '../../touch/drops';
import { useDispatch } from '../../touch/useDispatch';
import { arcControls, type Retime } from './arcControls';
import { centredOn } from './placement';

const LEAST_TARGET = 6;

/** SVG shapes take no role or action, so each arc has a plain view for screen readers and keys. */
export const ArcTargets = memo(function ArcTargets({ scene }: { scene: DialScene }): ReactNode {
  const { plan, format, arcs, period } = scene;
  const dispatch = useDispatch();
  const last = useLastOffers();
  const centres = arcs.map(sectorCentre);

  const adjust = ({ occurrence }: Arc, retime: Retime): void =>
    dispatch({ type: 'adjust', drop: { moves: [{ occurrence, to: retime(occurrence) }], period } });

  return arcs.map((arc, index) => {
    const centre = sectorCentre(arc);
    // Never so large that exploring by touch would find it in a neighbour's place.
    const size = centres.reduce<number>(
      (least, other, at) =>
        at === index ? least : Math.min(least, distanceBetween(centre, other)),
      METRICS.touch,
    );
    return (
      <View
        key={arc.key}
        role="button"
        aria-label={arcLabel(arc, format)}
        style={[centredOn(centre, Math.max(size, LEAST_TARGET)), styles.target]}
        {...arcControls({
          open: () => dispatch({ type: 'open', occurrence: arc.occurrence }),
          adjust: isDraggable(arc) ? (retime) => adjust(arc, retime) : undefined,
          offers: last.plan === plan && last.key === arc.key ? last.offers : [],
        })}
      />
    );
  });
});

const styles = StyleSheet.create({ target: { borderRadius: RADIUS.pill } });
