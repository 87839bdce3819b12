import type { Arc } from '@Planner/dial/layout/arcs';
import type { Occurrence } from '@Planner/plan';
import { type Day } from '@Planner/time/days';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDrag } from '../../touch/dragStore';
import { centredOn } from './placement';
import { Readout } from './Readout';
import { Totals } from './Totals';

const CENTRE = { x: 0, y: 0 };
/** Text is sized for a hub of this radius, and scales with it. */
const DESIGN_RADIUS = 68;

interface Props {
  radius: number;
  day: Day;
  occurrences: readonly Occurrence[];
  selected: Arc | undefined;
}

/** The dial's centre: the day's totals, or the times of the arc in hand. */
export function Hub(props: Props): ReactNode {
  return (
    <View testID="hub" style={[centredOn(CENTRE, props.radius * 2), styles.hub]}>
      <Words {...props} />
    </View>
  );
}

// Apart from its frame, which a drag then need not draw again.
function Words({ radius, day, occurrences, selected }: Props): ReactNode {
  const preview = useDrag((state) => state.preview);
  const lift = preview ?? (selected && { arc: selected, span: selected.occurrence });
  const scale = radius / DESIGN_RADIUS;
  return lift ? (
    <Readout scale={scale} day={day} {...lift} />
  ) : (
    <Totals scale={scale} day={day} occurrences={occurrences} />
  );
}

const styles = StyleSheet.create({
  hub: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
