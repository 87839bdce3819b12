import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';

import { TestService } from '../../server/test/service';
import { test as base } from './app';
import { PHONE } from './phone';

/** Where the app looks when EXPO_PUBLIC_AUTH_URL is not set. */
const DEFAULT_ADDRESS = '127.0.0.1:4100';

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/**
 * Gives each test a real account service with an empty database. Chromium itself sends the default
 * address to the worker's port, so CORS is real and a developer's own service is never reached.
 */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
  servicePort: [async ({}, run) => run(await freePort()), { scope: 'worker' }],
  launchOptions: async ({ servicePort }, run) =>
    run({
      ...PHONE.launchOptions,
      args: [`--host-resolver-rules=MAP ${DEFAULT_ADDRESS} 127.0.0.1:${servicePort}`],
    }),
  service: [
    async ({ servicePort }, run) => {
      const service = new TestService(path.join(__dirname, '../../server'), {
        PORT: String(servicePort),
      });
      await service.start();
      await run(service);
      await service.remove();
    },
    { auto: true },
  ],
});
