import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { MALFORMED_BODY } from '../src/refusal';
import { aService, aUser } from './client';

const service = aService();
before(() => service.start());
after(() => service.remove());

const tenOf = (status: number) => Array.from({ length: 10 }, () => status);

/** Eleven attempts, by turns to sign in and to register with too short a password. */
async function statusesOfAttempts(target: typeof service, forwardedFor: (turn: number) => string) {
  const statuses = [];
  for (let turn = 1; turn <= 11; turn++) {
    const attempt = turn % 2 ? target.login : target.register;
    statuses.push((await attempt(aUser(''), { 'x-forwarded-for': forwardedFor(turn) })).status);
  }
  return statuses;
}

test('a body that is not the expected JSON gets a 400 that says so', async () => {
  const answers = await Promise.all([
    ...['', '{', 'null', '[]', '{}', '{"email":"a@b.c","password":12345678}'].map((body) =>
      service.call('POST', '/auth/register', body),
    ),
    service.login(aUser(), { 'content-type': 'text/plain' }),
    service.login(aUser(), { 'content-type': 'application/xml' }),
  ]);
  for (const { status, body } of answers) {
    assert.deepEqual([status, body], [400, { message: MALFORMED_BODY }]);
  }
});

test('a body over 8 KiB gets a 413', async () => {
  for (const route of ['/auth/register', '/auth/logout']) {
    const { status, body } = await service.call('POST', route, JSON.stringify('x'.repeat(8192)));
    assert.deepEqual([status, body], [413, { message: 'The request is too large.' }]);
  }
});

test('an unknown call gets a message too', async () => {
  const { status, body } = await service.call('GET', '/account');
  assert.deepEqual([status, body], [404, { message: 'There is no such call.' }]);
});

test('a browser may delete an account from another origin', async () => {
  const { headers } = await service.call('OPTIONS', '/account', undefined, {
    origin: 'https://planner.example.com',
    'access-control-request-method': 'DELETE',
    'access-control-request-headers': 'authorization',
  });
  assert.equal(headers.get('access-control-allow-origin'), '*');
  assert.equal(headers.get('access-control-allow-methods'), 'POST, DELETE');
  assert.equal(headers.get('access-control-allow-headers'), 'authorization');
});

test('behind a proxy each client has ten attempts, whatever it puts in the header', async () => {
  const statuses = await statusesOfAttempts(service, (turn) => `10.9.9.${turn}, 192.0.2.1`);
  assert.deepEqual(statuses, [...tenOf(400), 429]);

  const { body, headers } = await service.register(aUser(), { 'x-forwarded-for': '192.0.2.1' });
  assert.deepEqual(body, { message: 'Too many attempts. Try again in a minute.' });
  assert.match(headers.get('retry-after') ?? '', /^([1-5]?\d|60)$/);
  assert.equal(headers.get('access-control-allow-origin'), '*');
  assert.equal((await service.register(aUser(), { 'x-forwarded-for': '192.0.2.2' })).status, 201);
});

test('by default a forwarding header is ignored, and the limit spares a deletion', async (t) => {
  const direct = aService({});
  t.after(() => direct.remove());
  await direct.start();
  const { token } = (await direct.register(aUser())).body;

  const statuses = await statusesOfAttempts(direct, (turn) => `10.9.9.${turn}`);
  assert.deepEqual(statuses, [...tenOf(400).slice(1), 429, 429]);
  assert.equal((await direct.deleteAccount(token)).status, 204);
});
