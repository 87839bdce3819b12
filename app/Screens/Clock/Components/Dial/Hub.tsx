import { Text } from '@Components/Text';
import { SPACE, TYPE } from '@Constants/Theme';
import type { Arc } from '@Planner/dial/layout/arcs';
import { plannedMinutes } from '@Planner/lists/busyTime';
import type { Occurrence } from '@Planner/plan';
import { formatDuration } from '@Planner/text/format';
import { type Day, MINUTES_PER_DAY } from '@Planner/time/days';
import type { ReactNode } from 'react';
import { StyleSheet, type TextProps, View } from 'react-native';

import { useDialTextScale } from '../../hooks/useDialTextScale';
import { useDrag } from '../../touch/dragStore';
import { centredOn } from './placement';
import { Readout } from './Readout';

const CENTRE = { x: 0, y: 0 };
/** Text is sized for a hub of this radius, and scales with it. */
const DESIGN_RADIUS = 68;
const MAX_TOTALS_SCALE = 1.15;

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

type TotalsProps = Pick<Props, 'day' | 'occurrences'> & { scale: number };

function Totals({ scale, day, occurrences }: TotalsProps): ReactNode {
  const textScale = scale * Math.min(useDialTextScale(), MAX_TOTALS_SCALE);
  const sized = (variant: keyof typeof TYPE): TextProps & { variant: keyof typeof TYPE } => ({
    variant,
    allowFontScaling: false,
    style: [styles.line, { fontSize: TYPE[variant].fontSize * textScale }],
  });
  if (occurrences.length === 0) {
    return (
      <Text {...sized('label')} tone="muted">
        Tap the clock to add an event
      </Text>
    );
  }
  const planned = plannedMinutes(occurrences, day);
  return (
    <>
      <Text {...sized('caption')} tone="muted">
        <Text {...sized('title')} style={{ fontSize: TYPE.title.fontSize * textScale }}>
          {formatDuration(planned)}
        </Text>
        {'\nplanned'}
      </Text>
      <Text {...sized('caption')} tone="accentText">
        {`${formatDuration(MINUTES_PER_DAY - planned)} free`}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  hub: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  line: { textAlign: 'center', paddingHorizontal: SPACE.sm, marginVertical: SPACE.xxs },
});
