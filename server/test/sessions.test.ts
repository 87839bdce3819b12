import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { aService, aUser } from './client';

const DAY_MS = 24 * 60 * 60 * 1000;

const service = aService();
before(() => service.start());
after(() => service.remove());

const passDays = (days: number) =>
  service.withDatabase((database) =>
    database.prepare('UPDATE sessions SET expires_at_ms = expires_at_ms - ?').run(days * DAY_MS),
  );

async function twoSessions(user = aUser()): Promise<[string, string]> {
  return [(await service.register(user)).body.token, (await service.login(user)).body.token];
}

test('signing out ends that session alone', async () => {
  const [phone, tablet] = await twoSessions();

  assert.equal((await service.logout(phone)).status, 204);
  assert.equal((await service.logout(phone)).status, 401);
  assert.equal((await service.deleteAccount(phone)).status, 401);
  assert.equal((await service.logout(tablet)).status, 204);
});

test('a session lasts 30 days, and is then cleared away', async () => {
  const user = aUser();
  const [first, second] = await twoSessions(user);

  passDays(29);
  assert.equal((await service.logout(first)).status, 204);
  passDays(1);
  assert.equal((await service.deleteAccount(second)).status, 401);

  assert.equal((await service.login(user)).status, 200);
  const left = service.withDatabase((database) => database.prepare('SELECT 1 FROM sessions').all());
  assert.equal(left.length, 1);
});

test('deleting ends every session of that account, and frees its address', async () => {
  const user = aUser();
  const [phone, tablet] = await twoSessions(user);
  const [bystander] = await twoSessions();

  assert.equal((await service.deleteAccount(phone)).status, 204);
  assert.equal((await service.login(user)).status, 401);
  assert.equal((await service.register(user)).status, 201);
  assert.equal((await service.deleteAccount(tablet)).status, 401);
  assert.equal((await service.logout(bystander)).status, 204);
});

test('a sign-in that a deletion overtakes leaves no session', async () => {
  const user = aUser();
  const { token } = (await service.register(user)).body;
  const [signedIn] = await Promise.all([service.login(user), service.deleteAccount(token)]);

  // Either may come first.
  const refused = signedIn.status === 200 ? await service.logout(signedIn.body.token) : signedIn;
  assert.equal(refused.status, 401);
});

test('a missing or unknown token is refused', async () => {
  const { token } = (await service.register(aUser())).body;

  for (const authorization of ['', 'Bearer', 'Bearer unknown', token, `Basic ${token}`]) {
    const { status, body } = await service.call('DELETE', '/account', undefined, { authorization });
    assert.equal(status, 401);
    assert.deepEqual(body, { message: 'Your session has ended. Sign in again.' });
  }
});
