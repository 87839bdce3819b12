import { Text, type Tone } from '@Components/Text';
import { TYPE } from '@Constants/Theme';
import type { Arc } from '@Planner/dial/layout/arcs';
import { widthInEms } from '@Planner/dial/layout/textWidth';
import { breakOnce } from '@Planner/dial/layout/titleText';
import { overlapNote } from '@Planner/lists/overlapNote';
import { occurrenceKey, occurrencesBetween } from '@Planner/repeat/occurrences';
import { rangeWordings } from '@Planner/text/dialText';
import { clamp, dayOf, isSameSpan, type Span, toDayId } from '@Planner/time/days';
import { useClock } from '@Store/clockStore';
import { usePlan } from '@Store/planStore';
import { useClockFormat } from '@Store/settingsStore';
import { memo, type ReactNode, useMemo } from 'react';

const LEAST_FONT_SIZE = TYPE.caption.fontSize;
const LINE_HEIGHT = 1.2;

// Lines further from the middle of the round hub have less of its width. Each keeps its room when
// it is empty, so that the times do not jump about.
const LINES = {
  title: { size: 13, width: 102 },
  times: { size: 18, width: 120 },
  note: { size: 12, width: 130 },
  overlap: { size: 12, width: 118 },
  restOfOverlap: { size: 12, width: 90 },
};

const largestSize = (name: keyof typeof LINES, scale: number): number =>
  Math.max(LINES[name].size * scale, LEAST_FONT_SIZE);

interface LineProps {
  name: keyof typeof LINES;
  tone: Tone;
  scale: number;
  text: string;
}

const Line = memo(function Line({ name, tone, scale, text }: LineProps): ReactNode {
  const { width } = LINES[name];
  const largest = largestSize(name, scale);
  const fitted = Math.floor((width * scale) / widthInEms(text));
  return (
    <Text
      variant={name === 'times' ? 'strong' : 'caption'}
      tone={tone}
      numberOfLines={1}
      allowFontScaling={false}
      style={{
        width: width * scale,
        height: largest * LINE_HEIGHT,
        lineHeight: largest * LINE_HEIGHT,
        fontSize: clamp(fitted, LEAST_FONT_SIZE, largest),
        textAlign: 'center',
      }}
    >
      {text}
    </Text>
  );
});

interface Props {
  scale: number;
  title: string;
  span: Span;
  /** The line under the times, in ever shorter wordings. */
  notes: readonly string[];
  /** The arc that is shown, which does not overlap itself. */
  arc: Arc | null;
}

/** An arc's name and times, what has changed, and what it overlaps. */
export function Readout({ scale, title, span, notes, arc }: Props): ReactNode {
  const plan = usePlan();
  const format = useClockFormat();
  const now = useClock(({ minute }) => minute);
  const ownKey = arc?.key;
  const firstDay = dayOf(span.startMinute);
  const others = useMemo(
    () =>
      occurrencesBetween(plan, toDayId(firstDay), toDayId(firstDay + 2)).filter(
        (other) => occurrenceKey(other) !== ownKey,
      ),
    [plan, firstDay, ownKey],
  );
  // An event that Upcoming lists has the words that it has there, which leave out what is over.
  const isListed = arc !== null && isSameSpan(span, arc.occurrence) && span.endMinute > now;
  const overlap = overlapNote(
    span,
    isListed ? others.filter(({ endMinute }) => endMinute > now) : others,
  );
  const overlapTone = overlap?.isClash ? 'warning' : 'muted';
  const [firstLine, secondLine] = breakOnce(
    overlap?.text ?? '',
    (LINES.overlap.width * scale) / largestSize('overlap', scale),
  );
  const fitting = (name: keyof typeof LINES, wordings: readonly string[]): string =>
    wordings.find((text) => widthInEms(text) * LEAST_FONT_SIZE <= LINES[name].width * scale) ??
    wordings.at(-1) ??
    '';
  return (
    <>
      <Line name="title" tone="text" scale={scale} text={title} />
      <Line
        name="times"
        tone="text"
        scale={scale}
        text={fitting('times', rangeWordings(span, format))}
      />
      <Line name="note" tone="accentText" scale={scale} text={fitting('note', notes)} />
      <Line name="overlap" tone={overlapTone} scale={scale} text={firstLine} />
      <Line name="restOfOverlap" tone={overlapTone} scale={scale} text={secondLine} />
    </>
  );
}
