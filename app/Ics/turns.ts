/** Long work, which yields wherever it can be paused: with the share that is done, if it knows. */
export type Work<Result> = Generator<number | undefined, Result>;

export interface Pacing {
  /** Stops the work at its next pause, which then rejects. */
  signal?: AbortSignal;
  /** Called at each pause with the share that is done, from 0 to 1. */
  onProgress?: (share: number) => void;
}

const TURN_MS = 20;

/** Pauses by elapsed time, so that the screen stays alive however the work is made up. */
export async function inTurns<Result>(
  work: Work<Result>,
  { signal, onProgress }: Pacing = {},
): Promise<Result> {
  let share = 0;
  let pauseAt = performance.now() + TURN_MS;
  let step = work.next();
  for (; !step.done; step = work.next()) {
    share = step.value ?? share;
    if (performance.now() < pauseAt) continue;
    onProgress?.(share);
    await new Promise((resume) => setTimeout(resume));
    if (signal?.aborted) throw new Error('Cancelled.');
    pauseAt = performance.now() + TURN_MS;
  }
  return step.value;
}

export function atOnce<Result>(work: Work<Result>): Result {
  let step = work.next();
  while (!step.done) step = work.next();
  return step.value;
}

/** The work as one stage of a longer one, between two shares of that. */
export function* during<Result>(from: number, to: number, work: Work<Result>): Work<Result> {
  let step = work.next();
  for (; !step.done; step = work.next()) {
    yield step.value === undefined ? undefined : from + (to - from) * step.value;
  }
  return step.value;
}

export function* grouped<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key | undefined,
): Work<Map<Key, Item[]>> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (key !== undefined && !groups.get(key)?.push(item)) groups.set(key, [item]);
    yield;
  }
  return groups;
}
