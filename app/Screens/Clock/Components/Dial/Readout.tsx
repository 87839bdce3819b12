import { Text, type Tone } from '@Components/Text';
import { widthInEms } from '@Planner/dial/layout/textWidth';
import { clashes } from '@Planner/lists/busyTime';
import { occurrenceKey, occurrencesBetween } from '@Planner/repeat/occurrences';
import { describeChange, describeClashes, describeLength } from '@Planner/text/dialText';
import { formatRange } from '@Planner/text/format';
import { clamp, type Day, dayOf, toDayId } from '@Planner/time/days';
import { usePlan } from '@Store/planStore';
import { useClockFormat } from '@Store/settingsStore';
import { memo, type ReactNode, useMemo } from 'react';

import type { DragPreview } from '../../touch/dragStore';

const LEAST_FONT_SIZE = 10;
const LINE_HEIGHT = 1.3;

// Lines further from the middle of the round hub have less of its width.
const LINES = {
  title: { tone: 'muted', size: 12, width: 98 },
  times: { tone: 'text', size: 18, width: 120 },
  length: { tone: 'muted', size: 12, width: 125 },
  change: { tone: 'accentText', size: 12, width: 117 },
  clash: { tone: 'warning', size: 11, width: 98 },
} satisfies Record<string, { tone: Tone; size: number; width: number }>;

interface LineProps {
  name: keyof typeof LINES;
  scale: number;
  text: string | null;
}

const Line = memo(function Line({ name, scale, text }: LineProps): ReactNode {
  const { tone, size, width } = LINES[name];
  const words = text ?? '';
  const fitted = Math.floor((width * scale) / widthInEms(words));
  return (
    <Text
      variant={name === 'times' ? 'strong' : 'caption'}
      tone={tone}
      numberOfLines={1}
      allowFontScaling={false}
      style={{
        width: width * scale,
        height: size * scale * LINE_HEIGHT,
        lineHeight: size * scale * LINE_HEIGHT,
        fontSize: clamp(fitted, LEAST_FONT_SIZE, size * scale),
        textAlign: 'center',
      }}
    >
      {words}
    </Text>
  );
});

type Props = Pick<DragPreview, 'arc' | 'span'> & Partial<DragPreview> & { scale: number; day: Day };

/** The arc in hand: its times, its length, what has changed, and what it would clash with. */
export function Readout({ scale, day, arc, span, grip, isParked }: Props): ReactNode {
  const plan = usePlan();
  const format = useClockFormat();
  const firstDay = dayOf(span.startMinute);
  const nearby = useMemo(
    () => occurrencesBetween(plan, toDayId(firstDay), toDayId(firstDay + 2)),
    [plan, firstDay],
  );
  const others = nearby.filter(
    (other) => clashes(other, span) && occurrenceKey(other) !== arc?.key,
  );
  const change = isParked ? 'Release to cancel' : arc && describeChange(arc.occurrence, span);
  const clash = describeClashes(others);
  // During a drag the lines hold their places, so that the times do not jump about.
  const keepsRoom = grip !== undefined;
  return (
    <>
      <Line name="title" scale={scale} text={arc?.occurrence.title ?? 'New event'} />
      <Line name="times" scale={scale} text={formatRange(span, format)} />
      <Line name="length" scale={scale} text={describeLength(span, day)} />
      {(change ?? keepsRoom) && <Line name="change" scale={scale} text={change} />}
      {(clash ?? keepsRoom) && <Line name="clash" scale={scale} text={clash} />}
    </>
  );
}
