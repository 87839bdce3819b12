import { randomUUID } from 'node:crypto';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { TestService } from './service';

export const PASSWORD = 'correct horse';

let callCount = 0;

export const aUser = (password = PASSWORD) => ({ email: `${randomUUID()}@example.com`, password });

/**
 * A service and its four calls. Unless told otherwise it trusts the tests as its proxy, and each
 * call comes from a new client, so that only the tests of the rate limit meet it.
 */
export function aService(environment: Record<string, string> = { TRUST_PROXY: 'loopback' }) {
  const service = new TestService(path.dirname(import.meta.dirname), environment);

  async function call(method: string, route: string, body?: string, headers = {}) {
    callCount += 1;
    const response = await fetch(service.url + route, {
      method,
      body,
      headers: {
        'content-type': 'application/json',
        'x-forwarded-for': `10.0.${callCount >> 8}.${callCount & 255}`,
        ...headers,
      },
    });
    const text = await response.text();
    return { status: response.status, body: text && JSON.parse(text), headers: response.headers };
  }
  const bearer = (token: string) => ({ authorization: `Bearer ${token}` });

  return Object.assign(service, {
    call,
    register: (user: unknown, headers = {}) =>
      call('POST', '/auth/register', JSON.stringify(user), headers),
    login: (user: unknown, headers = {}) =>
      call('POST', '/auth/login', JSON.stringify(user), headers),
    logout: (token: string) => call('POST', '/auth/logout', undefined, bearer(token)),
    deleteAccount: (token: string, userId?: string) =>
      call('DELETE', userId ? `/account?userId=${userId}` : '/account', undefined, bearer(token)),
    withDatabase<Result>(run: (database: Sqlite.Database) => Result): Result {
      const database = new Sqlite(service.databasePath);
      try {
        return run(database);
      } finally {
        database.close();
      }
    },
  });
}
