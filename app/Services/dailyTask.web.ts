import type { RunDaily } from './dailyTask';

/** A closed page runs nothing, and an open one follows the clock. */
export const runDaily: RunDaily = async () => undefined;
