import { randomUUID } from 'node:crypto';

import type { Database } from 'better-sqlite3';

import type { Credentials } from './credentials';
import { hashPassword, passwordMatches } from './passwords';
import { Refusal } from './refusal';
import { ownerOf, startSession } from './sessions';

export interface Session {
  userId: string;
  email: string;
  token: string;
}

interface User {
  id: string;
  passwordHash: string;
}

const findUser = (database: Database, email: string): User | undefined =>
  database
    .prepare<[string], User>('SELECT id, password_hash AS passwordHash FROM users WHERE email = ?')
    .get(email);

export async function register(
  database: Database,
  { email, password }: Credentials,
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  const userId = randomUUID();
  return database.transaction(() => {
    const { changes } = database
      .prepare(
        'INSERT INTO users (id, email, password_hash) VALUES (?, ?, ?) ON CONFLICT DO NOTHING',
      )
      .run(userId, email, passwordHash);
    if (changes === 0) throw new Refusal(409, 'That email address already has an account.');
    return { userId, email, token: startSession(database, userId) };
  })();
}

export async function logIn(
  database: Database,
  { email, password }: Credentials,
): Promise<Session> {
  const user = findUser(database, email);
  const matches = await passwordMatches(password, user?.passwordHash);
  // Look again: the account may have been deleted while the password was being checked.
  if (!user || !matches || findUser(database, email)?.id !== user.id) {
    throw new Refusal(401, 'The email address or the password is wrong.');
  }
  return { userId: user.id, email, token: startSession(database, user.id) };
}

const exists = (database: Database, userId: string): boolean =>
  database.prepare('SELECT 1 FROM users WHERE id = ?').get(userId) !== undefined;

/**
 * Returns whether there was anything to delete. A client that names its account is told if that has
 * already gone, since its token went with it; an id is random, so this tells nobody else anything.
 */
export function deleteAccount(database: Database, token: string, userId?: string): boolean {
  if (userId !== undefined && !exists(database, userId)) return false;
  const owner = ownerOf(database, token);
  if (owner !== (userId ?? owner)) throw new Refusal(401, 'That session is not of this account.');
  database.prepare('DELETE FROM users WHERE id = ?').run(owner);
  return true;
}
