import { ArcShape } from '@Components/ArcShape';
import { DialCanvas } from '@Components/DialCanvas';
import { MOTION } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import { sectorPath } from '@Planner/dial/draw/paths';
import type { Arc } from '@Planner/dial/layout/arcs';
import type { Band } from '@Planner/dial/layout/geometry';
import { type ReactNode, useEffect, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';

import { useEasing } from '../../hooks/useEasing';

interface LaneChange {
  arc: Arc;
  was: Band;
}

function laneChanges(before: readonly Arc[], arcs: readonly Arc[]): LaneChange[] | null {
  const bands = new Map(before.map((arc) => [arc.key, arc]));
  const changes = arcs.flatMap((arc) => {
    const was = bands.get(arc.key);
    return was && (was.inner !== arc.inner || was.outer !== arc.outer) ? { arc, was } : [];
  });
  return changes.length > 0 ? changes : null;
}

interface Props {
  size: number;
  arcs: readonly Arc[];
  colorOf: (arc: Arc) => string;
}

/**
 * Softens a change of lanes: the arcs' old shapes are drawn once over their new ones, and fade.
 * Animating the shapes themselves would make Android repaint the whole dial for each frame.
 */
export function LaneFade({ size, arcs, colorOf }: Props): ReactNode {
  const { track } = useTheme();
  const [seen, setSeen] = useState(arcs);
  const [changes, setChanges] = useState<LaneChange[] | null>(null);
  if (seen !== arcs) {
    setSeen(arcs);
    // A drop is laid out again once it is stored, which must not cut its fade short.
    setChanges(laneChanges(seen, arcs) ?? changes);
  }
  const opacity = useEasing(changes);
  useEffect(() => {
    if (!changes) return undefined;
    const timer = setTimeout(() => setChanges(null), MOTION.settleMs);
    return () => clearTimeout(timer);
  }, [changes]);

  if (!changes) return null;
  return (
    <Animated.View testID="lane-fade" style={[StyleSheet.absoluteFill, { opacity }]}>
      <DialCanvas size={size}>
        <Path d={changes.map(({ arc }) => sectorPath(arc)).join('')} fill={track} />
        {changes.map(({ arc, was: { inner, outer } }) => (
          <ArcShape key={arc.key} sector={{ ...arc, inner, outer }} color={colorOf(arc)} />
        ))}
      </DialCanvas>
    </Animated.View>
  );
}
