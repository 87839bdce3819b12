import type { Reminder } from '../../Planner/plan';
import { type OwnEvent, readOwnEvent } from '../ownProperties';
import type { Work } from '../turns';
import { readReminder } from './alarms';
import { type Block, childrenOfKind } from './blocks';
import { readExcluded, readExtraDates } from './dateLists';
import { type FileDetails, readDetails } from './details';
import { type EventLines, readEventLines } from './eventLines';
import { type Line, orUndefined, parseText, tidy } from './ical';
import { type FileRule, readRule } from './rules';
import { type Clocks, type Stamp, stampOf, UTC, type Warn } from './stamps';
import { textOf } from './text';
import { readTiming, type Timing } from './timing';

export const UNTITLED = 'Untitled';

/** Something the preview tells the user about an event, named by the file's own UID and title. */
export interface Remark {
  uid: string;
  title: string;
  reason: string;
}

/** What any VEVENT has, however little it says. */
export interface Heading {
  uid: string;
  fileTitle: string;
  /** Its title before any decoding, which names an event that has no UID. */
  writtenTitle: string;
  sequence: number;
}

/** A VEVENT that calls a whole event off. */
export interface Cancellation extends Heading {
  start: Stamp | undefined;
}

/** Any other VEVENT. */
export interface Entry extends Heading, FileDetails {
  /** Only an instance can be. */
  isCancelled: boolean;
  timing: Timing;
  /** If not, an instance is as long as its series. */
  hasLength: boolean;
  /** A rule that cannot be read is undefined. */
  rules: (FileRule | undefined)[];
  exclusionRules: (FileRule | undefined)[];
  excluded: Stamp[];
  extraDates: Timing[];
  /** Which occurrence of its series it replaces, if it is an instance. */
  replaces: Stamp | undefined;
  reachesLaterOnes: boolean;
  reminder: Reminder | undefined;
  /** What it loses: alarms, and damaged lines. */
  warnings: string[];
  own: OwnEvent | undefined;
}

/** What a calendar says for all of its events. */
export interface CalendarSetting {
  clocks: Clocks;
  /** An invitation's cancellation says so for the whole calendar. */
  isCancellation: boolean;
  isOwn: boolean;
}

const ALL_DAY_FLAGS = ['x-microsoft-cdo-alldayevent', 'x-microsoft-msncalendar-alldayevent'];

const filled = (line: Line | undefined): Line | undefined =>
  line?.value.trim() ? line : undefined;

function headingOf(lines: EventLines): Heading {
  const summary = lines.first('summary');
  const writtenTitle = parseText(summary?.value ?? '').trim() || UNTITLED;
  return {
    uid: parseText(lines.first('uid')?.value ?? '').trim(),
    fileTitle: (summary && orUndefined(() => textOf(summary).trim())) || writtenTitle,
    writtenTitle,
    sequence: Number(lines.first('sequence')?.value) || 0,
  };
}

function rulesOf(lines: EventLines, name: string, start: Stamp, clocks: Clocks): Entry['rules'] {
  const texts = new Set(lines.all(name).map(({ value }) => tidy(value)));
  const rules = [...texts].filter(Boolean).map((text) => readRule(text, start, clocks));
  // The start is an occurrence even if a rule ends before it.
  const running = rules.filter((rule) => !rule || rule.lastMinute >= start.minute);
  return lines.damaged.has(name) ? [...running, undefined] : running;
}

function* entryOf(
  event: Block,
  lines: EventLines,
  calendar: CalendarSetting,
  warnings: Set<string>,
): Work<Entry | Cancellation> {
  const warn: Warn = (reason) => warnings.add(reason);
  const says = (name: string, word: string): boolean =>
    tidy(lines.first(name)?.value ?? '') === word;
  const isCancelled = calendar.isCancellation || says('status', 'CANCELLED');
  const replaced = filled(lines.first('recurrence-id'));
  const written = filled(lines.first('dtstart'));
  if (isCancelled && !replaced && !lines.damaged.has('recurrence-id')) {
    const start = written && orUndefined(() => stampOf(written, calendar.clocks, warn));
    return { ...headingOf(lines), start };
  }
  if (lines.hasDamagedTime) throw new Error('it has a date or time that cannot be read');

  // An instance need not say more than which occurrence it is.
  const start = isCancelled ? replaced : (written ?? replaced);
  if (!start) throw new Error('it has no start');
  const [end, duration] = isCancelled
    ? []
    : [lines.first('dtend'), lines.first('duration')].map(filled);
  const { zone } = stampOf(start, calendar.clocks, warn);
  const homes = zone && zone !== UTC ? [zone, ...calendar.clocks.homes] : calendar.clocks.homes;
  const clocks = { ...calendar.clocks, homes };
  const isFlaggedAllDay = ALL_DAY_FLAGS.some((flag) => says(flag, 'TRUE'));
  const timing = readTiming({ start, end, duration, isFlaggedAllDay }, clocks, warn);

  const { uid, fileTitle, writtenTitle, sequence } = headingOf(lines);
  const { title, location, notes, categoryName, color, shortened } = readDetails(
    lines,
    calendar.isOwn,
    warn,
  );

  return {
    uid,
    fileTitle,
    writtenTitle,
    sequence,
    title,
    location,
    notes,
    categoryName,
    color,
    shortened,
    isCancelled,
    timing,
    hasLength: Boolean(end ?? duration),
    rules: rulesOf(lines, 'rrule', timing.start, clocks),
    exclusionRules: rulesOf(lines, 'exrule', timing.start, clocks),
    excluded: yield* readExcluded(lines.all('exdate'), clocks, warn),
    extraDates: yield* readExtraDates(lines.all('rdate'), timing, clocks, warn),
    replaces: replaced && stampOf(replaced, clocks, warn),
    reachesLaterOnes: replaced?.parameters.range !== undefined,
    reminder: readReminder(childrenOfKind(event, 'VALARM'), timing, clocks, warn),
    own: calendar.isOwn ? readOwnEvent((name) => lines.first(name)) : undefined,
    warnings: [...warnings],
  };
}

/** The event, or a remark on why it is skipped. */
export function* readEntry(
  event: Block,
  calendar: CalendarSetting,
): Work<Entry | Cancellation | Remark> {
  const warnings = new Set<string>();
  const lines = yield* readEventLines(event, (reason) => warnings.add(reason));
  try {
    if (event.isBroken) throw new Error('its part of the file is damaged');
    return yield* entryOf(event, lines, calendar, warnings);
  } catch (error) {
    const { uid, fileTitle } = headingOf(lines);
    return { uid, title: fileTitle, reason: (error as Error).message };
  }
}
