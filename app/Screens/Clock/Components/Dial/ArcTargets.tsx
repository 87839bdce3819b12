import { METRICS, RADIUS } from '@Constants/Theme';
import type { Arc } from '@Planner/dial/layout/arcs';
import { distanceBetween, sectorCentre } from '@Planner/dial/layout/geometry';
import { adjustSpan } from '@Planner/dial/touch/drag';
import { type Grip, isDraggable } from '@Planner/dial/touch/grips';
import { arcLabel } from '@Planner/text/dialText';
import { useClockFormat } from '@Store/settingsStore';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DialScene } from '../../touch/dialTouches';
import { retime } from '../../touch/retime';
import { arcControls } from './arcControls';
import { centredOn } from './placement';

const LEAST_TARGET = 6;

/** SVG shapes take no role or action, so each arc has a plain view for screen readers and keys. */
export const ArcTargets = memo(function ArcTargets({ scene }: { scene: DialScene }): ReactNode {
  const { arcs, period, onOpen } = scene;
  const format = useClockFormat();
  const centres = arcs.map(sectorCentre);

  const adjust = ({ occurrence }: Arc, grip: Grip, minutes: number): void =>
    retime({ occurrence, span: adjustSpan(occurrence, grip, minutes), scope: 'this', period });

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
          open: () => onOpen(arc.occurrence),
          adjust: isDraggable(arc) ? (grip, minutes) => adjust(arc, grip, minutes) : undefined,
        })}
      />
    );
  });
});

const styles = StyleSheet.create({ target: { borderRadius: RADIUS.pill } });
