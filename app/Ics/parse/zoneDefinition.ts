import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../Planner/time/days';
import { MONTHS_PER_YEAR } from '../../Planner/time/months';
import {
  changeAt,
  type ClockChange,
  type Offset,
  onsetOf,
  yearOf,
  type ZoneRules,
} from '../../Planner/time/zoneRules';
import { type Block, lineNamed } from './blocks';
import { nameOf, orUndefined, parseLine, parseRule, type Rule, tidy } from './ical';
import { DAY_NAMES } from './rules';
import { parseTime } from './stamps';

/** `+0530`, `-5` or `+05:30`. Seconds are dropped. */
export function parseOffset(text: string): Offset | undefined {
  const [, sign, hours, minutes = 0] =
    /^([+-])(\d\d?)(?:[:.]?([0-5]\d)(?:\d\d)?)?$/.exec(text) ?? [];
  if (!sign || Number(hours) > 14) return undefined;
  return (sign === '-' ? -1 : 1) * (Number(hours) * MINUTES_PER_HOUR + Number(minutes)) || 0;
}

const least = (part: unknown): number | undefined =>
  part === undefined ? undefined : Math.min(...([part].flat() as number[]));

/** Every spelling of a yearly change comes to a weekday on or after a date. */
function dayByRule(
  rule: Rule,
  first: ClockChange,
): Pick<ClockChange, 'month' | 'date' | 'weekday'> {
  const [, nth, dayName = ''] = /^([+-]?\d)?([A-Z]{2})$/.exec(String(rule.byday)) ?? [];
  const weekday = dayName ? DAY_NAMES.indexOf(dayName) : null;
  const yearDay = least(rule.byyearday);
  if (yearDay) return { month: yearDay < 0 ? MONTHS_PER_YEAR : 1, date: yearDay, weekday };

  const month = least(rule.bymonth) ?? first.month;
  // Some exporters write the last Sunday as the fifth.
  const week = Number(nth ?? rule.bysetpos);
  const byWeek = week >= 5 ? -7 : week < 0 ? week * 7 : week * 7 - 6;
  return { month, date: least(rule.bymonthday) ?? (byWeek || first.date), weekday };
}

function everyYear(ruleText: string, first: ClockChange): ClockChange {
  const { rule, until, count } = parseRule(ruleText);
  if (rule.freq !== 'YEARLY' || (rule.interval ?? 1) !== 1) throw new Error('It is not yearly.');
  const change = { ...first, ...dayByRule(rule, first), lastYear: Infinity };
  if (count) change.lastYear = change.firstYear + count - 1;
  if (until) {
    // A day's grace, since exporters disagree on whose clock this is on.
    const last = parseTime(until).minute + MINUTES_PER_DAY;
    change.lastYear = yearOf(last) - Number(onsetOf(change, yearOf(last)) > last);
  }
  return change;
}

function changesOf(observance: Block): ClockChange[] {
  const valueOf = (name: string): string => tidy(lineNamed(observance, name)?.value ?? '');
  const to = parseOffset(valueOf('tzoffsetto'));
  if (to === undefined) throw new Error('It has no offset.');
  const from = parseOffset(valueOf('tzoffsetfrom')) ?? to;
  const onceAt = (written: string): ClockChange => changeAt(parseTime(written).minute, from, to);
  const first = onceAt(valueOf('dtstart') || '19700101');
  const listed = observance.lines
    .filter((line) => nameOf(line) === 'rdate')
    .flatMap((line) => tidy(parseLine(line)?.value ?? '').split(','))
    .map(onceAt);
  return [valueOf('rrule') ? everyYear(valueOf('rrule'), first) : first, ...listed];
}

/** The rules of a VTIMEZONE, unless it is empty or damaged. */
export function readZoneDefinition({ children }: Block): ZoneRules | undefined {
  const changes = orUndefined(() => children.flatMap(changesOf)) ?? [];
  const startOf = (change: ClockChange): number => onsetOf(change, change.firstYear);
  const [earliest] = [...changes].sort((a, b) => startOf(a) - startOf(b));
  if (!earliest) return undefined;
  return changes.every(({ from, to }) => from === earliest.to && to === earliest.to)
    ? { base: earliest.to, changes: [] }
    : { base: earliest.from, changes };
}
