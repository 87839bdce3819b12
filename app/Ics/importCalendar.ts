import type { Series } from '../Planner/edit/series';
import type { Context, Plan } from '../Planner/plan';
import { CategoryBook } from './merge/categoryBook';
import type { ImportSetting } from './merge/entryEvents';
import { groupIntoFamilies } from './merge/families';
import { contentOf, knownSeries } from './merge/knownSeries';
import { type Merge, mergeFamily } from './merge/mergeFamily';
import { categoryListSchema, readOwn } from './ownProperties';
import { splitIntoBlocks } from './parse/blocks';
import { type Entry, readEntry, type Remark } from './parse/entries';
import { orUndefined, parseProperty } from './parse/jcal';
import { ianaZone, zoneFinder } from './parse/zones';

export interface ImportResult {
  plan: Plan;
  added: number;
  updated: number;
  simplified: Remark[];
  skipped: Remark[];
  /** The titles of updated events that differ from the file's version, which replaces them. */
  overwritten: string[];
  /** The titles of events in the plan that the file cancels. */
  removed: string[];
}

const ITEMS_BETWEEN_PAUSES = 200;

/** Pauses now and then, so that the screen stays alive through a large file. */
async function inTurns<Item>(items: Item[], work: (item: Item) => void): Promise<void> {
  for (const [index, item] of items.entries()) {
    if (index > 0 && index % ITEMS_BETWEEN_PAUSES === 0)
      await new Promise((resume) => setTimeout(resume));
    work(item);
  }
}

function withParts(plan: Plan, replaced: Series[], parts: Series[]): Omit<Plan, 'categories'> {
  const gone = new Set([...replaced, ...parts].map(({ event }) => event.id));
  return {
    events: [...plan.events.filter(({ id }) => !gone.has(id)), ...parts.map(({ event }) => event)],
    exceptions: [
      ...plan.exceptions.filter(({ eventId }) => !gone.has(eventId)),
      ...parts.flatMap(({ exceptions }) => exceptions),
    ],
  };
}

/** Changes nothing: the result holds the plan that confirming would store. */
export async function importCalendar(
  text: string,
  plan: Plan,
  context: Context,
): Promise<ImportResult> {
  const { events, zones, categoriesLine } = splitIntoBlocks(text);
  const device = ianaZone(context.timeZone);
  const findZone = zoneFinder(zones);
  const listed = readOwn(
    categoryListSchema,
    categoriesLine && orUndefined(() => parseProperty(categoriesLine)[3]),
  );

  const skipped: Remark[] = [];
  const simplified = new Map<Entry, Remark>();
  const setting: ImportSetting = {
    context,
    device,
    book: new CategoryBook(plan, listed, context.newId),
    isOwnFile: listed !== undefined,
    skip: ({ uid, fileTitle: title }, reason) => void skipped.push({ uid, title, reason }),
    simplify: (entry, reason) => {
      const reasons = [simplified.get(entry)?.reason, reason].filter(Boolean);
      simplified.set(entry, { uid: entry.uid, title: entry.fileTitle, reason: reasons.join('; ') });
    },
  };

  const entries: Entry[] = [];
  await inTurns(events, (block) => {
    const entry = readEntry(block, findZone, device);
    if ('reason' in entry) skipped.push(entry);
    else entries.push(entry);
  });

  const families = groupIntoFamilies(entries, device, (entry) =>
    setting.skip(entry, 'a newer event in the file has the same UID'),
  );
  const otherParts = entries.flatMap((entry) => entry.otherParts);
  const known = knownSeries(plan, new Set([...families.map(({ uid }) => uid), ...otherParts]));
  const result = { added: 0, updated: 0, overwritten: [] as string[], removed: [] as string[] };
  const merges: Merge[] = [];
  await inTurns(families, (family) => {
    const merge = mergeFamily(family, known.get(family.uid) ?? [], setting);
    const { replaced, parts } = merge;
    merges.push(merge);
    if (!replaced[0]) result.added += parts.length;
    else result.updated += Math.max(1, parts.length);
    if (replaced[0] && contentOf(replaced) !== contentOf(parts)) {
      (parts.length > 0 ? result.overwritten : result.removed).push(replaced[0].event.title);
    }

    for (const entry of [...family.masters, ...family.instances]) {
      if (entry.reachesLaterOnes)
        setting.simplify(entry, 'changes later dates too; only its own date is changed');
      if (entry.isCancelled || entry.shortened.length === 0) continue;
      setting.simplify(entry, `shortened to fit: ${entry.shortened.join(', ')}`);
    }
  });

  const merged = withParts(
    plan,
    merges.flatMap(({ replaced }) => replaced),
    merges.flatMap(({ parts }) => parts),
  );
  return {
    ...result,
    plan: { ...merged, categories: setting.book.categories },
    simplified: [...simplified.values()],
    skipped,
  };
}
