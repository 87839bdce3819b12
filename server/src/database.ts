import { appendFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import Sqlite, { type Database } from 'better-sqlite3';

const OWNER_ONLY = 0o600;

/** Append only. A database's `user_version` counts the steps that it has had. */
const MIGRATIONS = [
  `CREATE TABLE users (
     id TEXT PRIMARY KEY,
     email TEXT NOT NULL UNIQUE,
     password_hash TEXT NOT NULL
   ) STRICT;
   CREATE TABLE sessions (
     token_hash BLOB PRIMARY KEY,
     user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
     expires_at_ms INTEGER NOT NULL
   ) STRICT;
   CREATE INDEX sessions_by_user ON sessions (user_id);
   CREATE INDEX sessions_by_expiry ON sessions (expires_at_ms);`,
];

function migrate(database: Database): void {
  const version = database.pragma('user_version', { simple: true }) as number;
  if (version > MIGRATIONS.length) {
    throw new Error(`${database.name} was written by a newer version of this service.`);
  }
  for (const step of MIGRATIONS.slice(version)) database.exec(step);
  database.pragma(`user_version = ${MIGRATIONS.length}`);
}

export function openDatabase(file: string): Database {
  mkdirSync(path.dirname(file), { recursive: true });
  // SQLite would create it readable by everyone.
  appendFileSync(file, '', { mode: OWNER_ONLY });

  const database = new Sqlite(file);
  // A write-ahead log would keep a deleted address. This journal is removed by each commit.
  database.pragma('journal_mode = DELETE');
  database.pragma('synchronous = EXTRA');
  database.pragma('secure_delete = ON');
  // A rebuild is then quicker, and leaves no copy of the accounts in a temporary file.
  database.pragma('temp_store = MEMORY');
  database.pragma('foreign_keys = ON');
  database.transaction(migrate).immediate(database);
  return database;
}
