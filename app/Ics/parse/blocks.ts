import type { Work } from '../turns';
import { checkTextSize, whyNotACalendar } from './fileText';
import { type Line, nameOf, parseLine } from './ical';
import { readLines } from './lines';

/** The unparsed lines between a BEGIN and its END, so that one bad line cannot spoil the others. */
export interface Block {
  /** In upper case. */
  kind: string;
  lines: string[];
  children: Block[];
  /** Its BEGIN or its END is missing. */
  isBroken: boolean;
}

const EDGE = /^(BEGIN|END):\s*(V[A-Z]{4,}|STANDARD|DAYLIGHT|PARTICIPANT|AVAILABLE|X-[\w-]+)\s*$/i;
const IN_CALENDAR = /^V(EVENT|TIMEZONE|TODO|JOURNAL|FREEBUSY|AVAILABILITY)$/;

const newBlock = (kind: string, lines: string[] = []): Block => ({
  kind,
  lines,
  children: [],
  isBroken: true,
});

export const lineNamed = ({ lines }: Block, name: string): Line | undefined =>
  parseLine(lines.find((line) => nameOf(line) === name) ?? '');

export const childrenOfKind = ({ children }: Block, kind: string): Block[] =>
  children.filter((child) => child.kind === kind);

/** Blocks nest by their kind, so a missing BEGIN or END spoils one block and not those after it. */
class BlockTree {
  readonly calendars: Block[] = [];
  /** The open blocks: a calendar, an event or the like, and an alarm or the like. */
  private open: Block[] = [];
  /** How many of the calendar's own lines came before its latest block. */
  private settledLines = 0;

  take(line: string): void {
    const match = EDGE.exec(line);
    const edge = match?.[1];
    const name = match?.[2];
    if (!edge || !name) return void this.open.at(-1)?.lines.push(line);
    const kind = name.toUpperCase();
    const depth = kind === 'VCALENDAR' ? 0 : IN_CALENDAR.test(kind) ? 1 : 2;
    if (edge.toUpperCase() === 'BEGIN') this.begin(newBlock(kind), depth);
    else this.end(kind, depth);
  }

  get isCutShort(): boolean {
    return this.open.length > 0;
  }

  private begin(block: Block, depth: number): void {
    // An event after its calendar's END still belongs to that calendar.
    if (depth > 0 && this.open.length === 0) this.open = this.calendars.slice(-1);
    const siblings = depth === 0 ? this.calendars : this.open.slice(0, depth).at(-1)?.children;
    if (!siblings) return;
    siblings.push(block);
    this.open = [...this.open.slice(0, depth), block];
    if (depth < 2) this.settledLines = this.open[0]?.lines.length ?? 0;
  }

  private end(kind: string, depth: number): void {
    const at = this.open.findIndex((block) => block.kind === kind);
    const block = this.open[at];
    if (block) block.isBroken = false;
    else if (depth === 1)
      this.begin(newBlock(kind, this.open[0]?.lines.splice(this.settledLines)), 1);
    else if (depth === 2) this.begin(newBlock(kind), 2);
    this.open = this.open.slice(0, block ? at : Math.min(depth, this.open.length - 1));
  }
}

function refuseUnreadable(text: string, { calendars, isCutShort }: BlockTree): void {
  if (calendars.length === 0) throw new Error(whyNotACalendar(text));
  if (isCutShort) throw new Error('This file is cut short. Export or download it again.');
  if (calendars.some((calendar) => lineNamed(calendar, 'version')?.value.trim() === '1.0')) {
    throw new Error('This is an old vCalendar (.vcs) file. Export it as iCalendar (.ics) instead.');
  }
  const has = (wanted: string): boolean =>
    calendars.some(({ children }) => children.some(({ kind }) => kind === wanted));
  if (has('VEVENT')) return;
  const only = has('VTODO') ? ', only to-dos' : has('VFREEBUSY') ? ', only busy times' : '';
  throw new Error(`This calendar has no events in it${only}.`);
}

/** The file's calendars. Throws, in the user's words, for a file that cannot be imported at all. */
export function* readCalendars(text: string): Work<Block[]> {
  yield* checkTextSize(text);
  const tree = new BlockTree();
  yield* readLines(text, (line) => tree.take(line));
  refuseUnreadable(text, tree);
  return tree.calendars;
}
