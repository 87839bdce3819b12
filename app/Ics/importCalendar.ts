import type { Context, Plan } from '../Planner/plan';
import { inZone } from '../Planner/records/records';
import { toMinute } from '../Planner/time/days';
import { CategoryBook } from './merge/categoryBook';
import { type Family, groupIntoFamilies } from './merge/families';
import { mergeFamilies } from './merge/mergeFamilies';
import { emptyReport, type ImportSetting, remark, type Report } from './merge/report';
import { restoreCategories, restoreFamilies } from './merge/restore';
import { type Contents, contentsSchema, OWN_PROPERTY, readOwn } from './ownProperties';
import { type Block, childrenOfKind, lineNamed, readCalendars } from './parse/blocks';
import { type Cancellation, type Entry, readEntry } from './parse/entries';
import { tidy } from './parse/ical';
import { clocksOf, zoneDefinitions } from './parse/zones';
import { during, inTurns, type Pacing, type Work } from './turns';

export interface ImportOptions extends Pacing {
  /** Brings in all the dates of repeats that would otherwise be simplified. */
  allDates?: boolean;
}

export interface ImportResult extends Report {
  plan: Plan;
}

/** Entries that are merged together: those of one of this app's calendars, or of all the others. */
interface Batch {
  entries: (Entry | Cancellation)[];
  contents?: Contents;
}

function* readBatches(calendars: Block[], context: Context, report: Report): Work<Batch[]> {
  const others: Batch = { entries: [] };
  const batches = [others];
  const anyDefinitions = yield* zoneDefinitions(calendars);
  const total = calendars.reduce((sum, { children }) => sum + children.length, 0);
  let done = 0;
  for (const calendar of calendars) {
    const definitions = yield* zoneDefinitions([calendar]);
    const definitionOf = (tzid: string): Block | undefined =>
      definitions.get(tzid) ?? anyDefinitions.get(tzid);
    const contents = readOwn(contentsSchema, lineNamed(calendar, OWN_PROPERTY.contents));
    const batch: Batch = contents ? { entries: [], contents } : others;
    if (contents) batches.push(batch);
    const setting = {
      clocks: clocksOf(calendar, definitionOf, context.timeZone, toMinute(context.now)),
      isCancellation: tidy(lineNamed(calendar, 'method')?.value ?? '') === 'CANCEL',
      isOwn: contents !== undefined,
    };
    for (const event of childrenOfKind(calendar, 'VEVENT')) {
      const entry = yield* readEntry(event, setting);
      if ('reason' in entry) report.skipped.push(entry);
      else batch.entries.push(entry);
      yield ++done / total;
    }
  }
  return batches.filter(({ entries }) => entries.length > 0);
}

function* mergeBatch(
  { entries, contents }: Batch,
  before: Plan,
  shared: Omit<ImportSetting, 'book'>,
): Work<Plan> {
  const { context, report } = shared;
  let plan = contents ? yield* restoreCategories(before, contents, context.newId, report) : before;
  const setting = { ...shared, book: new CategoryBook(plan.categories, context.newId) };
  const families = yield* groupIntoFamilies(entries, setting);
  const isRestored = ({ events }: Family): boolean => contents !== undefined && events.length === 1;
  if (contents) {
    plan = yield* restoreFamilies(families.filter(isRestored), plan, contents, setting);
    if (contents.file) report.file = contents.file;
  }
  const others = families.filter((family) => !isRestored(family));
  plan = yield* mergeFamilies(
    others,
    plan,
    setting,
    report.skipped.map(({ uid }) => uid),
  );
  const { categories } = setting.book;
  return categories === plan.categories ? plan : { ...plan, categories };
}

/** A file that brings nothing in and takes nothing out says why, for each of its events. */
function explainNothing(batches: Batch[], report: Report): void {
  if (report.added + report.updated + report.removed.length + report.simplified.length > 0) return;
  for (const entry of batches.flatMap(({ entries }) => entries)) {
    const isCancelled = !('timing' in entry) || entry.isCancelled;
    const reason = isCancelled
      ? 'it is cancelled, and is not in your plan'
      : 'all its dates are excluded or cancelled';
    remark(report.skipped, entry, [reason]);
  }
}

function* importing(
  text: string,
  before: Plan,
  context: Context,
  allDates: boolean,
): Work<ImportResult> {
  const report = emptyReport();
  const calendars = yield* during(0, 0.15, readCalendars(text));
  const batches = yield* during(0.15, 0.6, readBatches(calendars, context, report));
  let plan = before;
  for (const [index, batch] of batches.entries()) {
    const shareAt = (done: number): number => 0.6 + (0.4 * done) / batches.length;
    plan = yield* during(
      shareAt(index),
      shareAt(index + 1),
      mergeBatch(batch, plan, { context, allDates, report }),
    );
  }
  explainNothing(batches, report);
  return { ...report, plan: inZone(plan, context.timeZone) };
}

/** Changes nothing: the result holds the plan that confirming would store. */
export const importCalendar = (
  text: string,
  plan: Plan,
  context: Context,
  { allDates = false, ...pacing }: ImportOptions = {},
): Promise<ImportResult> => inTurns(importing(text, plan, context, allDates), pacing);
