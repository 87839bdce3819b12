// The only file that uses ical.js, with every patch around it. The library is given one line at a
// time, since it gives up on a whole calendar for one bad line.
import ICAL from 'ical.js';

export interface Line {
  /** In lower case, as the parameters' names are. */
  name: string;
  parameters: Record<string, string | undefined>;
  /** What `VALUE=` says, in lower case. */
  type: string;
  /** As written. */
  value: string;
}

/** A property in ical.js' plain form (RFC 7265). */
export type Property = [name: string, parameters: object, type: string, ...values: unknown[]];

const { icalendar } = ICAL.design;
// With no types to go by, ical.js leaves values alone. It would drop the time of a value that is
// wrongly labelled as a date, and mangle a date that is not labelled.
const UNTYPED = { ...icalendar, value: {}, param: {}, property: {} };
// A zone's name may hold a colon, and exporters forget to quote it: `TZID=GMT+05:30:20270105T…`.
const UNQUOTED_ZONE = /^([^:"]*;TZID=)([^";:]*:[^";:]*)(?=(;[^:]*)?:\d{8})/i;

/** For a part of a file that the import can do without: the libraries throw on what they cannot read. */
export function orUndefined<Value>(read: () => Value): Value | undefined {
  try {
    return read();
  } catch {
    return undefined;
  }
}

export const nameOf = (line: string): string =>
  (/^[\w-]+(?=[;:])/.exec(line)?.[0] ?? '').toLowerCase();

export const isStandardName = (name: string): boolean => Object.hasOwn(icalendar.property, name);

export function parseLine(line: string, name = nameOf(line)): Line | undefined {
  // Most lines have no parameters, and most texts no escapes, and so need no parsing.
  if (name && line[name.length] === ':')
    return { name, parameters: {}, type: '', value: line.slice(name.length + 1) };
  return orUndefined(() => {
    const quoted = line.replace(UNQUOTED_ZONE, '$1"$2"');
    const [, parameters, type, value] = ICAL.parse.property(quoted, UNTYPED) as Property;
    return { name, parameters, type, value } as Line;
  });
}

/** Each of the parts between unescaped commas, unescaped. */
export const parseTextList = (value: string): string[] =>
  (ICAL.parse.property(`CATEGORIES:${value}`, icalendar) as Property).slice(3) as string[];

export const parseText = (value: string): string =>
  value.includes('\\')
    ? ((ICAL.parse.property(`SUMMARY:${value}`, icalendar) as Property)[3] as string)
    : value;

/** Dates, rules and the like mean the same in any case and with any spaces. */
export const tidy = (value: string): string => value.replace(/\s/g, '').toUpperCase();

/** Its whole days, and all of it, in seconds. */
export function parseDuration(value: string): { days: number; seconds: number } | undefined {
  const duration = orUndefined(() => ICAL.Duration.fromString(tidy(value)));
  return duration && { days: duration.weeks * 7 + duration.days, seconds: duration.toSeconds() };
}

export interface Rule {
  freq?: string;
  interval?: number;
  byday?: string | string[];
  /** Monday is 0. */
  wkst?: number;
  [part: string]: unknown;
}

const NOT_OF_PATTERN = /^(UNTIL=.*|COUNT=.*|X-.*|RSCALE=GREGORIAN|)$/;

/** `rule`, and `pattern` which is its text, are without the ending. `until` is as written. */
export function parseRule(value: string): {
  rule: Rule;
  pattern: string;
  until?: string;
  count?: number;
} {
  const parts = tidy(value).split(';');
  const pattern = parts.filter((part) => !NOT_OF_PATTERN.test(part)).join(';');
  const rule = (ICAL.parse.property(`RRULE:${pattern}`, icalendar) as Property)[3] as Rule;
  // ical.js counts from Sunday, as 1.
  if (rule.wkst !== undefined) rule.wkst = (rule.wkst + 5) % 7;
  const valueOf = (name: string): string | undefined =>
    parts.find((part) => part.startsWith(name))?.slice(name.length);
  const count = Number(valueOf('COUNT=') ?? 0);
  if (!Number.isInteger(count) || count < 0) throw new Error('Its count cannot be read.');
  // Some exporters write 0 for no count.
  return {
    rule,
    pattern,
    until: valueOf('UNTIL='),
    count: Number.isSafeInteger(count) && count > 0 ? count : undefined,
  };
}

const SHORT_ASCII = /^[ -~]{0,75}$/;

/** Folded, and with its line end. */
export function writeLine(property: Property): string {
  // Folding goes by the character, so it is spared a line that needs none.
  const line = ICAL.stringify.property(property, icalendar, true);
  if (SHORT_ASCII.test(line)) return `${line}\r\n`;
  // ical.js does not count a folded line's leading space towards RFC 5545's 75 octets.
  const { foldLength } = ICAL;
  ICAL.foldLength = 74;
  try {
    return `${ICAL.helpers.foldline(line)}\r\n`;
  } finally {
    ICAL.foldLength = foldLength;
  }
}
