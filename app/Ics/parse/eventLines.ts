import type { Work } from '../turns';
import type { Block } from './blocks';
import { isStandardName, type Line, nameOf, parseLine } from './ical';
import type { Warn } from './stamps';

const TIME_NAMES = /^(dtstart|dtend|duration|recurrence-id)$/;
const TEXT_NAMES = /^(summary|location|description|categories)$/;
const USED_NAMES =
  /^(uid|sequence|status|dtstart|dtend|duration|recurrence-id|rrule|exrule|rdate|exdate|summary|location|description|categories|color|x-planner-.*|x-microsoft-(cdo|msncalendar)-alldayevent)$/;
/** Besides those that ical.js knows. */
const NEWER_NAMES = /^(x-.*|color|conference|image|acknowledged|(structured|styled)-.*)$/;
/** An alarm has none of these, so in one that lacks its END they are the event's. */
const EVENT_NAMES =
  /^(dtstart|dtend|recurrence-id|rrule|rdate|exdate|location|status|uid|summary)$/;
/** Far over any field's limit, and short enough to parse without a pause. */
const LONGEST_TEXT_LINE = 30_000;
const LINES_BETWEEN_PAUSES = 50;
const QUOTED_LENGTH = 40;

export const damagedLine = (line: string): string =>
  `a damaged line is left out: “${line.slice(0, QUOTED_LENGTH)}${line.length > QUOTED_LENGTH ? '…' : ''}”`;

/** The lines of an event that the planner uses, by name. */
export class EventLines {
  private readonly byName = new Map<string, Line[]>();
  /** The names of lines that could not be parsed. */
  readonly damaged = new Set<string>();
  /** The names of texts that were too long to read to their end. */
  readonly cut = new Set<string>();

  first(name: string): Line | undefined {
    return this.byName.get(name)?.[0];
  }

  all(name: string): Line[] {
    return this.byName.get(name) ?? [];
  }

  add(line: Line): void {
    if (!this.byName.get(line.name)?.push(line)) this.byName.set(line.name, [line]);
  }

  get hasDamagedTime(): boolean {
    return [...this.damaged].some((name) => TIME_NAMES.test(name) && !this.first(name));
  }
}

export function* readEventLines(event: Block, warn: Warn): Work<EventLines> {
  const lines = new EventLines();
  const strays = event.children
    .filter(({ isBroken }) => isBroken)
    .flatMap((alarm) => alarm.lines.filter((line) => EVENT_NAMES.test(nameOf(line))));
  let isInNotes = false;
  let count = 0;
  for (const text of event.lines.concat(strays)) {
    if (++count % LINES_BETWEEN_PAUSES === 0) yield;
    const name = nameOf(text);
    const isKnown = isStandardName(name) || NEWER_NAMES.test(name);
    // Notes with raw line breaks leave lines that have no name, or a made-up one.
    if (!isKnown && (isInNotes || !name) && text.trim()) warn(damagedLine(text));
    if (isKnown) isInNotes = name === 'description';
    if (!USED_NAMES.test(name)) continue;

    const isCut = text.length > LONGEST_TEXT_LINE && TEXT_NAMES.test(name);
    if (isCut) lines.cut.add(name);
    const line = parseLine(isCut ? text.slice(0, LONGEST_TEXT_LINE) : text, name);
    if (line) lines.add(line);
    else {
      lines.damaged.add(name);
      warn(damagedLine(text));
    }
  }
  for (const text of event.children.flatMap((alarm) => alarm.lines)) {
    if (!nameOf(text) && text.trim()) warn(damagedLine(text));
  }
  return lines;
}
