import { setTimeout as delay } from 'node:timers/promises';

import type { Database } from 'better-sqlite3';

/** Long enough for deletions that were sent together to arrive. */
const GATHER_MS = 100;

/**
 * Rebuilds the database file after deletions: secure_delete zeroes a row, but not the stale copies
 * left when SQLite moved it between pages. A rebuild holds up every other call, so deletions share
 * one, and the next waits for at least as long as the last one took.
 */
export class Scrubber {
  private hasTraces = false;
  private pending: Promise<void> | null = null;
  private restsUntilMs = 0;

  constructor(private readonly database: Database) {}

  noteDeletion(): void {
    this.hasTraces = true;
  }

  /** Resolves once the file holds nothing of the rows deleted so far. */
  async whenClean(): Promise<void> {
    if (this.hasTraces) await (this.pending ??= this.rebuild());
  }

  private async rebuild(): Promise<void> {
    await delay(Math.max(GATHER_MS, this.restsUntilMs - performance.now()));
    this.pending = null;
    const startMs = performance.now();
    this.database.exec('VACUUM');
    this.hasTraces = false;
    const endMs = performance.now();
    this.restsUntilMs = endMs + (endMs - startMs);
  }
}
