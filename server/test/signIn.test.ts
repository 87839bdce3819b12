import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { aService, aUser, PASSWORD } from './client';

const service = aService();
before(() => service.start());
after(() => service.remove());

test('registering and signing in give one identity, and a new token each time', async () => {
  const user = aUser();
  const registered = await service.register(user);
  const signedIn = await service.login(user);

  assert.deepEqual([registered.status, signedIn.status], [201, 200]);
  assert.deepEqual(Object.keys(registered.body), ['userId', 'email', 'token']);
  assert.equal(registered.body.email, user.email);
  assert.deepEqual(signedIn.body, { ...registered.body, token: signedIn.body.token });
  assert.match(signedIn.body.token, /^[\w-]{43}$/);
  assert.notEqual(signedIn.body.token, registered.body.token);
  assert.equal(signedIn.headers.get('cache-control'), 'no-store');
});

test('an address ignores case and outer spaces, and a password does not', async () => {
  const { body } = await service.register({ email: ' Zoë@Example.COM\t', password: PASSWORD });
  assert.equal(body.email, 'zoë@example.com');

  const user = { email: 'ZOE\u0308@example.com ', password: PASSWORD };
  assert.equal((await service.login(user)).body.userId, body.userId);
  assert.equal((await service.register(user)).status, 409);
  assert.equal((await service.login({ ...user, password: `${PASSWORD} ` })).status, 401);
  assert.equal((await service.login({ ...user, password: PASSWORD.toUpperCase() })).status, 401);
});

test('an accent matches however the keyboard encodes it', async () => {
  const user = aUser('caf\u00e9 au lait');
  await service.register(user);
  assert.equal((await service.login({ ...user, password: 'cafe\u0301 au lait' })).status, 200);
});

test('a wrong password and an unknown address get the same answer', async () => {
  const user = aUser();
  await service.register(user);

  for (const attempt of [
    { ...user, password: 'wrong' },
    { ...user, password: 'wrong horse' },
    aUser(),
  ]) {
    const { status, body } = await service.login(attempt);
    assert.equal(status, 401);
    assert.deepEqual(body, { message: 'The email address or the password is wrong.' });
  }
});

test('of several registrations at once, one wins and keeps its password', async () => {
  const { email } = aUser();
  const rivals = ['one', 'two', 'three'].map((word) => ({ email, password: `password ${word}` }));
  const registered = await Promise.all(rivals.map((rival) => service.register(rival)));
  const signedIn = await Promise.all(rivals.map((rival) => service.login(rival)));

  assert.deepEqual(registered.map(({ status }) => status).sort(), [201, 409, 409]);
  assert.deepEqual(
    signedIn.map(({ status }) => status === 200),
    registered.map(({ status }) => status === 201),
  );
});

test('a password has 8 to 256 characters, every one of which counts', async () => {
  for (const [length, status] of [
    [7, 400],
    [8, 201],
    [256, 201],
    [257, 400],
  ] as const) {
    assert.equal((await service.register(aUser('🔑'.repeat(length)))).status, status);
  }
  const user = aUser(`${'x'.repeat(255)}a`);
  await service.register(user);
  assert.equal((await service.login({ ...user, password: `${'x'.repeat(255)}b` })).status, 401);
});

test('an address must look like one', async () => {
  const misshapen = ['', ' ', 'a', 'a@b', '@b.c', 'a@b..c', 'a@b@c.d', 'a b@c.d', 'a\0@b.c'];
  for (const email of [...misshapen, 'a\u200b@b.c', '\ud800@b.c', `${'a'.repeat(251)}@b.c`]) {
    const { status, body } = await service.register({ email, password: PASSWORD });
    assert.equal(status, 400, email);
    assert.match(body.message, /email address/);
  }
  for (const email of ["o'neil+plans@mail.example.com", `${'a'.repeat(250)}@b.c`]) {
    assert.equal((await service.register({ email, password: PASSWORD })).body.email, email);
  }
});
