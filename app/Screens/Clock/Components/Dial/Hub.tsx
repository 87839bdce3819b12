import type { Arc } from '@Planner/dial/layout/arcs';
import { liftIn, readingIn } from '@Planner/dial/touch/dialState';
import { spanOnRelease } from '@Planner/dial/touch/drag';
import type { Occurrence } from '@Planner/plan';
import { describeLength, liftNotes } from '@Planner/text/dialText';
import type { Day } from '@Planner/time/days';
import { useDial } from '@Store/dialStore';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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
  const lift = useDial(liftIn);
  const reading = useDial(readingIn);
  const scale = radius / DESIGN_RADIUS;
  const shown = lift ?? reading ?? (selected && { arc: selected, span: selected.occurrence });
  if (!shown) return <Totals scale={scale} day={day} occurrences={occurrences} />;
  return (
    <Readout
      scale={scale}
      title={shown.arc?.occurrence.title ?? (lift ? 'New event' : 'Free')}
      span={lift ? spanOnRelease(lift) : shown.span}
      notes={lift ? liftNotes(lift) : [describeLength(shown.span, day)]}
      arc={shown.arc}
    />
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
