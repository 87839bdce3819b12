import { DialCanvas } from '@Components/DialCanvas';
import { OPACITY } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import { liftedSectors } from '@Planner/dial/draw/lift';
import { ARC_GAP, sectorPath } from '@Planner/dial/draw/paths';
import type { Arc } from '@Planner/dial/layout/arcs';
import { FULL_TURN, ringFor } from '@Planner/dial/layout/geometry';
import { isGrabbable, liftIn, readingIn } from '@Planner/dial/touch/dialState';
import type { DialScene } from '@Planner/dial/touch/scene';
import { overlaps } from '@Planner/time/days';
import { useDial } from '@Store/dialStore';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import { Handle } from './Handle';
import { LiftedShape, LiftedTitle } from './LiftedArc';
import { Turned } from './Turned';

interface Props {
  size: number;
  scene: DialScene;
  selected: Arc | undefined;
}

/** The arc that is selected, read or dragged, over a veil: all that changes during a drag. */
export function LiftLayer({ size, scene, selected }: Props): ReactNode {
  const theme = useTheme();
  const lift = useDial(liftIn);
  const reading = useDial(readingIn);
  const hasHandles = useDial(isGrabbable) || lift !== null;
  if (!lift && !reading && !selected) return null;

  const arc = (lift ?? reading ?? { arc: selected }).arc;
  const span = lift?.span ?? arc?.occurrence;
  const period = lift?.period ?? scene.period;
  const sectors = span && liftedSectors(span, period, arc ?? scene.ring);
  const color = arc?.occurrence.color ?? theme.accent;
  const ends = sectors && [
    { end: 'start' as const, angle: sectors.whole.from, isShown: sectors.hasStart },
    { end: 'end' as const, angle: sectors.whole.to, isShown: sectors.hasEnd },
  ];

  return (
    <View aria-hidden style={styles.layer}>
      <Veil size={size} ghost={arc && hasHandles && overlaps(arc, period) ? arc : null} />
      {lift && sectors && !(sectors.hasStart && sectors.hasEnd) && (
        <LiftedShape sector={sectors.whole} color={color} isPale />
      )}
      {sectors && <LiftedShape sector={sectors.shown} color={color} />}
      {sectors && arc && <LiftedTitle size={size} arc={arc} sector={sectors.shown} />}
      {arc &&
        hasHandles &&
        ends?.map(
          ({ end, angle, isShown }) =>
            (isShown || lift?.grip === end) && (
              <Turned key={end} degrees={angle}>
                <Handle arc={arc} end={end} ring={scene.ring} isHeld={lift?.grip === end} />
              </Turned>
            ),
        )}
    </View>
  );
}

const Veil = memo(function Veil({ size, ghost }: { size: number; ghost: Arc | null }): ReactNode {
  const theme = useTheme();
  // Wide enough for a running arc's outline, which lies just outside the ring.
  const ring = sectorPath({ ...ringFor(size), from: 0, to: FULL_TURN }, -ARC_GAP / 2);
  return (
    <DialCanvas size={size}>
      <Path testID="veil" d={ring} fill={theme.track} fillOpacity={OPACITY.veil} />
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

const styles = StyleSheet.create({
  // A turned square sticks out at its corners, which would make a browser's page wider.
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
