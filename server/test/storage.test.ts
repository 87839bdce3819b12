import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { statSync } from 'node:fs';
import { afterEach, beforeEach, test } from 'node:test';

import { aService, aUser, PASSWORD } from './client';

let service: ReturnType<typeof aService>;
beforeEach(() => (service = aService()).start());
afterEach(() => service.remove());

test('an acknowledged account and its session survive a kill', async () => {
  const user = aUser();
  const { userId, token } = (await service.register(user)).body;
  await service.stop('SIGKILL');
  await service.start();

  assert.equal((await service.login(user)).body.userId, userId);
  assert.equal((await service.logout(token)).status, 204);
});

test('no password or token reaches the database or the log', async () => {
  const user = aUser();
  const { token } = (await service.register(user)).body;
  await service.call('POST', '/auth/login', JSON.stringify(user).slice(0, -1));
  await service.call('POST', `/auth/logout?token=${token}`);
  await service.call('POST', `/auth/logout/${token}`);
  await service.call('POST', `/%zz/${token}`);
  const stored = service.storedBytes();
  await service.logout(token);
  assert.equal(await service.stop('SIGTERM'), 0);

  assert.ok(stored.includes('$argon2id$v=19$m=19456,t=2,p=1$'));
  for (const secret of [PASSWORD, token]) assert.ok(!stored.includes(secret));
  assert.match(service.log, /"url":"\/auth\/logout".*"statusCode":204/s);
  for (const secret of [PASSWORD, token, user.email]) assert.ok(!service.log.includes(secret));
  assert.equal(statSync(service.databasePath).mode & 0o777, 0o600);
});

test('deletion leaves no trace of the address, not even a stale copy', async () => {
  const user = aUser();
  const { token, userId } = (await service.register(user)).body;
  const bystander = aUser();
  await service.register(bystander);
  // SQLite leaves such copies when it moves rows between pages, though too seldom to test.
  service.withDatabase((database) => {
    database.exec('CREATE TABLE copies AS SELECT zeroblob(9000), email FROM users');
    database.exec('DROP TABLE copies');
  });

  assert.equal((await service.deleteAccount(token)).status, 204);
  await service.stop('SIGKILL');

  const stored = service.storedBytes();
  const tokenHash = createHash('sha256').update(token).digest();
  for (const trace of [user.email, userId, tokenHash]) assert.ok(!stored.includes(trace));
  assert.ok(stored.includes(bystander.email));
});

test('deletions that come together share a rebuild, and each waits for it', async () => {
  const users = Array.from({ length: 10 }, () => aUser());
  const sessions = await Promise.all(users.map((user) => service.register(user)));
  service.withDatabase((database) => {
    database.exec('CREATE TABLE copies AS SELECT zeroblob(9000), email FROM users');
    database.exec('DROP TABLE copies');
  });
  // Each rebuild adds one to this.
  const rebuilds = () =>
    service.withDatabase(
      (database) => database.pragma('schema_version', { simple: true }) as number,
    );
  const before = rebuilds();

  await Promise.all(
    sessions.map(async ({ body }) => {
      assert.equal((await service.deleteAccount(body.token)).status, 204);
      assert.ok(!service.storedBytes().includes(body.email));
    }),
  );
  assert.ok(rebuilds() - before <= 3);
});

test('a deletion that names its account can be repeated, and deletes no other', async () => {
  const { token, userId } = (await service.register(aUser())).body;
  const other = (await service.register(aUser())).body;
  assert.equal((await service.deleteAccount('', userId)).status, 401);
  assert.equal((await service.deleteAccount(other.token, userId)).status, 401);

  for (const sent of [token, token, '', other.token]) {
    assert.equal((await service.deleteAccount(sent, userId)).status, 204);
  }
  assert.equal((await service.deleteAccount(token)).status, 401);
  assert.equal((await service.logout(other.token)).status, 204);
});

test('a write that fails is not acknowledged, and leaves no half of an account', async () => {
  const user = aUser();
  service.withDatabase((database) =>
    database.exec(
      "CREATE TRIGGER fault BEFORE INSERT ON sessions BEGIN SELECT RAISE(ABORT, 'disk full'); END",
    ),
  );
  const { status, body } = await service.register(user);
  assert.deepEqual(
    [status, body],
    [500, { message: 'The sign-in service failed. Try again later.' }],
  );

  service.withDatabase((database) => database.exec('DROP TRIGGER fault'));
  assert.equal((await service.register(user)).status, 201);
});

test('a database from a newer version is refused and left as it is', async () => {
  await service.stop();
  service.withDatabase((database) => database.pragma('user_version = 99'));
  const stored = service.storedBytes();

  await assert.rejects(service.start(), /Exit code 1: .* written by a newer version/);
  assert.deepEqual(service.storedBytes(), stored);
});
