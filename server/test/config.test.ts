import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';

import { readConfig } from '../src/config';

test('with settings unset or blank, it stays on loopback and trusts no proxy', () => {
  for (const environment of [{}, { HOST: '', PORT: ' ', DATABASE_PATH: '', TRUST_PROXY: '' }]) {
    assert.deepEqual(readConfig(environment), {
      host: '127.0.0.1',
      port: 4100,
      databasePath: path.resolve(import.meta.dirname, '../data/accounts.db'),
      trustedProxies: undefined,
    });
  }
});

test('a relative database path starts where npm was called', () => {
  const { databasePath } = readConfig({ DATABASE_PATH: 'a.db', INIT_CWD: '/srv/planner' });
  assert.equal(databasePath, path.resolve('/srv/planner/a.db'));
});

test('a port that is not one is refused by name', () => {
  for (const PORT of ['http', '65536', '80.5']) assert.throws(() => readConfig({ PORT }), /PORT/);
});
