import { layOutArcs } from '@Planner/dial/layout/arcs';
import { ringFor } from '@Planner/dial/layout/geometry';
import type { Occurrence } from '@Planner/plan';
import { dayOf, durationOf, type Minute, MINUTES_PER_HOUR } from '@Planner/time/days';
import { useNavigation } from '@react-navigation/native';
import { useSelection } from '@Store/selectionStore';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useDialSize } from '../../hooks/useDialSize';
import { useChosenPeriod, useShownPeriod } from '../../hooks/usePeriod';
import type { DialScene } from '../../touch/dialTouches';
import { useDialGesture } from '../../touch/useDialGesture';
import { useSelectionLifetime } from '../../touch/useSelectionLifetime';
import { useTouchSurface } from '../../touch/useTouchSurface';
import { ArcTargets } from './ArcTargets';
import { DayLayer } from './DayLayer';
import { Face } from './Face';
import { Hub } from './Hub';
import { LiftLayer } from './LiftLayer';
import { ContinuesButtons, OverflowBadges } from './RimButtons';

/** `occurrences` are the selected day's. */
export function Dial({ occurrences }: { occurrences: readonly Occurrence[] }): ReactNode {
  const navigation = useNavigation();
  const surface = useTouchSurface();
  const size = useDialSize();
  const period = useChosenPeriod();
  const shownPeriod = useShownPeriod();

  const scene = useMemo((): DialScene => {
    const ring = ringFor(size);
    return {
      arcs: layOutArcs(occurrences, period, ring),
      period,
      ring,
      onOpen: ({ eventId, originalStart }) =>
        navigation.navigate('Details', { eventId, originalStart }),
      onCreate: (span) => navigation.navigate('Editor', { mode: 'new', span }),
    };
  }, [occurrences, period, size, navigation]);
  const isOnChosen = shownPeriod.startMinute === period.startMinute;
  const shownArcs = useMemo(
    () => (isOnChosen ? scene.arcs : layOutArcs(occurrences, shownPeriod, scene.ring)),
    [isOnChosen, occurrences, shownPeriod, scene],
  );

  const selectedKey = useSelection((view) => view.selectedKey);
  const selected = scene.arcs.find(({ key }) => key === selectedKey);
  const gesture = useDialGesture(scene, size, selected !== undefined);
  useSelectionLifetime(selectedKey !== null, selected !== undefined);

  const openHour = (minute: Minute): void =>
    navigation.navigate('Tabs', { screen: 'Agenda', params: { minute } });

  return (
    <View testID="dial" style={[styles.dial, { width: size, height: size }]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} ref={surface} style={StyleSheet.absoluteFill}>
          <Face size={size} hours={durationOf(period) / MINUTES_PER_HOUR} />
          <DayLayer size={size} arcs={shownArcs} period={shownPeriod} />
          <LiftLayer size={size} period={period} selected={selected} />
          <Hub
            radius={scene.ring.inner}
            day={dayOf(period.startMinute)}
            occurrences={occurrences}
            selected={selected}
          />
          <ArcTargets scene={scene} />
        </View>
      </GestureDetector>
      {isOnChosen && !selected && <OverflowBadges scene={scene} onOpenHour={openHour} />}
      {selected && <ContinuesButtons arc={selected} />}
    </View>
  );
}

const styles = StyleSheet.create({ dial: { alignSelf: 'center' } });
