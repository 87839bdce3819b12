import { STARTING_CATEGORIES } from '@Planner/categories';
import { categorySchema, eventSchema, exceptionSchema, type Plan } from '@Planner/plan';
import { storage } from '@Services/storage';
import { randomUUID } from 'expo-crypto';
import { z, type ZodType } from 'zod';

import { readJson, writeToStorage } from './access';
import { setAside } from './setAside';

const FORMAT = 1;
const PREFIX = 'plan.';
const HEAD_KEY = `${PREFIX}head`;
const COLLECTIONS = ['events', 'exceptions', 'categories'] as const;
const NEW_PLAN: Plan = { events: [], exceptions: [], categories: STARTING_CATEGORIES };

type Collection = (typeof COLLECTIONS)[number];

const newerHeadSchema = z.object({ format: z.number().gt(FORMAT) });
const headSchema = z.object({
  format: z.literal(FORMAT),
  events: z.string(),
  exceptions: z.string(),
  categories: z.string(),
});

export interface StoredPlan {
  plan: Plan;
  /** The head as it was read or written. If storage holds another, someone else has written. */
  head: string | undefined;
  /** Why `plan` is not all that storage holds. */
  problem: 'damaged' | 'newer' | null;
}

const planKeys = (): string[] => storage.getAllKeys().filter((key) => key.startsWith(PREFIX));

export const isCurrent = ({ head }: StoredPlan): boolean => storage.getString(HEAD_KEY) === head;

/** Reads whatever is readable, and writes nothing. */
export function readPlan(): StoredPlan {
  const head = storage.getString(HEAD_KEY);
  const headValue = readJson(HEAD_KEY);
  if (newerHeadSchema.safeParse(headValue).success) {
    return { plan: NEW_PLAN, head, problem: 'newer' };
  }
  const keys = headSchema.safeParse(headValue).data;
  let isDamaged = head !== undefined && !keys;

  function read<Item>(name: Collection, schema: ZodType<Item, Item>, fallback: Item[]): Item[] {
    // With no head to say which key is current, the one that is there beats an empty plan.
    const key = keys?.[name] ?? planKeys().find((found) => found.startsWith(`${PREFIX}${name}.`));
    if (key === undefined) return fallback;
    const records = readJson(key);
    if (!Array.isArray(records)) {
      isDamaged = true;
      return fallback;
    }
    // Compiled, and with no copies made: this runs for every record before the first screen.
    const compiled = z.compile(schema);
    const readable = records.filter((record: unknown) => z.validate(compiled, record));
    if (readable.length < records.length) isDamaged = true;
    return readable;
  }

  const plan = {
    events: read('events', eventSchema, NEW_PLAN.events),
    exceptions: read('exceptions', exceptionSchema, NEW_PLAN.exceptions),
    categories: read('categories', categorySchema, NEW_PLAN.categories),
  };
  return { plan, head, problem: isDamaged ? 'damaged' : null };
}

/**
 * Writes changed collections under new keys, then the head that names them, then removes the old
 * keys, so a kill at any moment leaves the old plan or the new one. Throws if nothing was stored.
 */
export function writePlan(plan: Plan, previous: StoredPlan): StoredPlan {
  const reusable = previous.problem ? undefined : headSchema.safeParse(readJson(HEAD_KEY)).data;
  const revision = randomUUID();
  const keyFor = (name: Collection): string =>
    reusable && plan[name] === previous.plan[name]
      ? reusable[name]
      : `${PREFIX}${name}.${revision}`;
  const keys = {
    events: keyFor('events'),
    exceptions: keyFor('exceptions'),
    categories: keyFor('categories'),
  };
  const changed = COLLECTIONS.filter((name) => keys[name].endsWith(revision));
  const head = JSON.stringify({ format: FORMAT, ...keys });

  writeToStorage(() => {
    try {
      if (previous.problem) setAside(planKeys());
      for (const name of changed) storage.set(keys[name], JSON.stringify(plan[name]));
      storage.set(HEAD_KEY, head);
    } catch (error) {
      for (const name of changed) storage.remove(keys[name]);
      throw error;
    }
  });

  const current = [HEAD_KEY, ...Object.values(keys)];
  for (const key of planKeys()) if (!current.includes(key)) storage.remove(key);
  return { plan, head, problem: null };
}
