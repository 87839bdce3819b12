import { createHash, randomBytes } from 'node:crypto';

import type { Database } from 'better-sqlite3';

import { Refusal } from './refusal';

const LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;
const TOKEN_BYTES = 32;

/** A token is too random to guess, so a fast hash is enough. */
const hashOf = (token: string): Buffer => createHash('sha256').update(token).digest();

/** Returns the new session's token, which is never stored. */
export function startSession(database: Database, userId: string): string {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  const now = Date.now();
  database.transaction(() => {
    database.prepare('DELETE FROM sessions WHERE expires_at_ms <= ?').run(now);
    database
      .prepare('INSERT INTO sessions (token_hash, user_id, expires_at_ms) VALUES (?, ?, ?)')
      .run(hashOf(token), userId, now + LIFETIME_MS);
  })();
  return token;
}

/** The id of the user whose live session this is. */
export function ownerOf(database: Database, token: string): string {
  const userId = database
    .prepare<[Buffer, number], string>(
      'SELECT user_id FROM sessions WHERE token_hash = ? AND expires_at_ms > ?',
    )
    .pluck()
    .get(hashOf(token), Date.now());
  if (userId === undefined) throw new Refusal(401, 'Your session has ended. Sign in again.');
  return userId;
}

export function endSession(database: Database, token: string): void {
  ownerOf(database, token);
  database.prepare('DELETE FROM sessions WHERE token_hash = ?').run(hashOf(token));
}
