import { Text, type Tone } from '@Components/Text';
import { SPACE, TYPE } from '@Constants/Theme';
import { clashes, plannedMinutes } from '@Planner/busyTime';
import type { Arc } from '@Planner/dial/arcs';
import { widthInEms } from '@Planner/dial/textWidth';
import { describeChange, describeClashes, describeLength } from '@Planner/dial/wording';
import { formatDuration, formatRange } from '@Planner/format';
import { occurrenceKey, occurrencesBetween } from '@Planner/occurrences';
import type { Occurrence } from '@Planner/plan';
import { dayOf, MINUTES_PER_DAY, type Span, toDayId } from '@Planner/time';
import { usePlan } from '@Store/planStore';
import { useClockFormat } from '@Store/settingsStore';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDrag } from '../../hooks/dragStore';
import { useDialTextScale } from '../../hooks/useDialTextScale';
import { centredOn } from './placement';

const CENTRE = { x: 0, y: 0 };
/** Text is sized for a hub of this radius, and scales with it. */
const DESIGN_RADIUS = 68;

interface Props {
  radius: number;
  day: number;
  occurrences: readonly Occurrence[];
  selected: Arc | undefined;
}

/** The dial's centre: the day's totals, or the times of the arc in hand. */
export function Hub({ radius, day, occurrences, selected }: Props): ReactNode {
  const preview = useDrag((state) => state.preview);
  const lift = preview ?? (selected && { arc: selected, span: selected.occurrence });
  return (
    <View testID="hub" style={[centredOn(CENTRE, radius * 2), styles.hub]}>
      {lift ? (
        <Readout radius={radius} day={day} {...lift} />
      ) : (
        <Totals radius={radius} day={day} occurrences={occurrences} />
      )}
    </View>
  );
}

function Totals({ radius, day, occurrences }: Omit<Props, 'selected'>): ReactNode {
  const planned = plannedMinutes(occurrences, day);
  const free = `${formatDuration(MINUTES_PER_DAY - planned)} free`;
  const scale = Math.min(useDialTextScale(), 1.15) * (radius / DESIGN_RADIUS);
  const small = { fontSize: Math.max(11, TYPE.caption.fontSize * scale) };
  if (occurrences.length === 0) {
    return (
      <Text
        variant="label"
        tone="muted"
        allowFontScaling={false}
        style={[styles.hint, { fontSize: TYPE.label.fontSize * scale }]}
      >
        Tap the clock to add an event
      </Text>
    );
  }
  return (
    <>
      <Text variant="detail" tone="muted" allowFontScaling={false} style={[styles.line, small]}>
        <Text
          variant="title"
          allowFontScaling={false}
          style={{ fontSize: TYPE.title.fontSize * scale }}
        >
          {formatDuration(planned)}
        </Text>
        {'\nplanned'}
      </Text>
      <Text variant="caption" tone="accentText" allowFontScaling={false} style={small}>
        {free}
      </Text>
    </>
  );
}

interface ReadoutProps {
  radius: number;
  day: number;
  arc: Arc | null;
  span: Span;
  isParked?: boolean;
}

function Readout({ radius, day, arc, span, isParked }: ReadoutProps): ReactNode {
  const plan = usePlan();
  const firstDay = dayOf(span.startMinute);
  const nearby = useMemo(
    () => occurrencesBetween(plan, toDayId(firstDay), toDayId(firstDay + 2)),
    [plan, firstDay],
  );
  const range = formatRange(span, useClockFormat());
  const clash = describeClashes(
    nearby.filter((other) => clashes(other, span) && occurrenceKey(other) !== arc?.key),
  );
  const change = isParked ? 'Release to cancel' : arc && describeChange(arc.occurrence, span);

  // Lines further from the middle of the circle have less of its width.
  const line = (text: string | null, tone: Tone, size: number, widthShare: number): ReactNode => {
    const maxWidth = radius * 2 * widthShare;
    const fitted = Math.min((size * radius) / DESIGN_RADIUS, maxWidth / widthInEms(text ?? ' '));
    const style = {
      maxWidth,
      fontSize: Math.max(fitted, 10),
      lineHeight: (size * radius * 1.3) / DESIGN_RADIUS,
    };
    return (
      <Text
        variant={tone === 'text' ? 'strong' : 'caption'}
        tone={tone}
        numberOfLines={1}
        allowFontScaling={false}
        style={style}
      >
        {text ?? ' '}
      </Text>
    );
  };
  return (
    <>
      {line(arc?.occurrence.title ?? 'New event', 'muted', 12, 0.72)}
      {line(range, 'text', 18, 0.88)}
      {line(describeLength(span, day), 'muted', 12, 0.92)}
      {line(change, 'accentText', 12, 0.86)}
      {line(clash, 'warning', 11, 0.72)}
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
  line: { textAlign: 'center', marginBottom: SPACE.xs },
  hint: { width: '80%', textAlign: 'center' },
});
