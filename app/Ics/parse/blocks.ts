import { OWN_PROPERTY } from '../ownProperties';
import { isImportable, NOT_UTF8, TOO_LARGE } from './fileText';

/** A file's parts, each to be parsed alone so that one broken event cannot spoil the others. */
export interface Blocks {
  events: string[];
  zones: string[];
  /** The line that lists the categories, in a file that this app wrote. */
  categoriesLine: string | undefined;
}

// Anchored on \n, since ^ and $ also match at U+2028, which may be in someone's text.
const BOUNDARY = /\n(BEGIN|END):(VEVENT|VTIMEZONE|VCALENDAR)(?=\n)/g;
/** An invitation's cancellation says so for the whole calendar. */
const CANCEL_METHOD = /\nMETHOD:CANCEL\b/i;
const CASELESS_VALUE =
  /\n((?:BEGIN|END|DTSTART|DTEND|DURATION|EXDATE|RDATE|RRULE|RECURRENCE-ID|STATUS|TRIGGER|ACTION)(?:;[^\n]*)?:)([^\n:]*)(?=\n)/gi;

/** A file whose first line ends in spaces has them on every line, folded ones included. */
function withoutPadding(lines: string): string {
  const padding = /^\n[^\n]{0,80}?([ \t]{1,80})\n/.exec(lines)?.[1];
  return padding ? lines.replaceAll(`${padding}\n`, '\n') : lines;
}

/** One property a line, with the forgivable slips of real exporters and editors put right. */
const tidied = (text: string): string =>
  withoutPadding(`\n${text.trim()}\n`.replace(/[\r\n]+\ufeff?/g, '\n'))
    .replace(/\n[ \t]/g, '')
    .replace(CASELESS_VALUE, (_line, head: string, value: string) => {
      const name = head.includes(';') ? head : head.toUpperCase();
      return `\n${name}${value.replace(/\s/g, '').toUpperCase()}`;
    });

function refuseUnreadable(text: string): void {
  if (text.trim() === '') throw new Error('This file is empty, so it is not a calendar.');
  if (!text.includes('\nBEGIN:VCALENDAR\n')) {
    throw new Error(
      text.includes('\0') ? NOT_UTF8 : 'This is not a calendar. Choose an .ics file.',
    );
  }
  if (text.lastIndexOf('\nEND:VCALENDAR\n') < text.lastIndexOf('\nBEGIN:V')) {
    throw new Error('This file is cut short. Export or download it again.');
  }
  if (/\nVERSION:1\.0\s*\n/i.test(text)) {
    throw new Error('This is an old vCalendar (.vcs) file. Export it as iCalendar (.ics) instead.');
  }
}

/** A part whose BEGIN or END is missing runs to the next boundary, and fails to parse on its own. */
function blocksNamed(wanted: string, text: string): string[] {
  const blocks: string[] = [];
  let open: string | undefined;
  let from = 0;
  for (const { 0: line, 1: edge, 2: name, index } of text.matchAll(BOUNDARY)) {
    const closed = edge === 'END' && name !== 'VCALENDAR' ? name : undefined;
    const lineEnd = index + line.length;
    if ((open ?? closed) === wanted) blocks.push(text.slice(from, closed ? lineEnd : index));
    open = edge === 'BEGIN' && name !== 'VCALENDAR' ? name : undefined;
    from = open ? index + 1 : lineEnd;
  }
  return blocks;
}

function eventsIn(calendar: string): string[] {
  // Closed here too, so that a calendar with no END of its own keeps its last event.
  const events = blocksNamed('VEVENT', `${calendar}\nEND:VCALENDAR\n`);
  if (!CANCEL_METHOD.test(calendar)) return events;
  return events.map((event) => event.replace(/^BEGIN:VEVENT/, '$&\nSTATUS:CANCELLED'));
}

/** Throws, in the user's words, for a file that cannot be imported at all. */
export function splitIntoBlocks(fileText: string): Blocks {
  if (!isImportable(fileText)) throw new Error(TOO_LARGE);
  const text = tidied(fileText);
  refuseUnreadable(text);

  const events = text.split('\nBEGIN:VCALENDAR').flatMap(eventsIn);
  if (events.length === 0) throw new Error('This calendar has no events in it.');

  const categoriesLine = new RegExp(`\n(${OWN_PROPERTY.categories}[;:][^\n]*)`, 'i').exec(
    text,
  )?.[1];
  return { events, zones: blocksNamed('VTIMEZONE', text), categoriesLine };
}
