import { layOutArcs } from '@Planner/dial/layout/arcs';
import { ringFor } from '@Planner/dial/layout/geometry';
import { isDraggable } from '@Planner/dial/touch/grips';
import type { DialScene } from '@Planner/dial/touch/scene';
import type { Occurrence } from '@Planner/plan';
import { dayOf, durationOf, type Minute, MINUTES_PER_HOUR } from '@Planner/time/days';
import { useNavigation } from '@react-navigation/native';
import { usePlan } from '@Store/planStore';
import { useClockFormat } from '@Store/settingsStore';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDialSize } from '../../hooks/useDialSize';
import { useChosenPeriod, useShownPeriod } from '../../hooks/usePeriod';
import { useSelectedArc } from '../../touch/useDialState';
import { ArcTargets } from './ArcTargets';
import { DayLayer } from './DayLayer';
import { DragHint } from './DragHint';
import { Face } from './Face';
import { Hub } from './Hub';
import { LiftLayer } from './LiftLayer';
import { ContinuesButtons, OverflowBadges } from './RimButtons';
import { TouchSurface } from './TouchSurface';

/** `occurrences` are the selected day's. */
export function Dial({ occurrences }: { occurrences: readonly Occurrence[] }): ReactNode {
  const navigation = useNavigation();
  const plan = usePlan();
  const format = useClockFormat();
  const size = useDialSize();
  const period = useChosenPeriod();
  const shownPeriod = useShownPeriod();

  const ring = useMemo(() => ringFor(size), [size]);
  const arcs = useMemo(() => layOutArcs(occurrences, period, ring), [occurrences, period, ring]);
  const scene = useMemo(
    (): DialScene => ({ plan, format, period, ring, arcs }),
    [plan, format, period, ring, arcs],
  );
  const isOnChosen = shownPeriod.startMinute === period.startMinute;
  const shownArcs = useMemo(
    () => (isOnChosen ? arcs : layOutArcs(occurrences, shownPeriod, ring)),
    [isOnChosen, occurrences, shownPeriod, arcs, ring],
  );
  const selected = useSelectedArc(arcs);

  const openHour = (minute: Minute): void =>
    navigation.navigate('Tabs', { screen: 'Agenda', params: { minute } });

  return (
    <View>
      <View testID="dial" style={[styles.dial, { width: size, height: size }]}>
        <TouchSurface scene={scene} size={size}>
          <Face size={size} hours={durationOf(period) / MINUTES_PER_HOUR} />
          <DayLayer size={size} arcs={shownArcs} period={shownPeriod} />
          <LiftLayer size={size} scene={scene} selected={selected} />
          <Hub
            radius={ring.inner}
            day={dayOf(period.startMinute)}
            occurrences={occurrences}
            selected={selected}
          />
          <ArcTargets scene={scene} />
        </TouchSurface>
        {isOnChosen && !selected && <OverflowBadges scene={scene} onOpenHour={openHour} />}
        {selected && <ContinuesButtons arc={selected} />}
      </View>
      {arcs.some(isDraggable) && <DragHint />}
    </View>
  );
}

const styles = StyleSheet.create({ dial: { alignSelf: 'center' } });
