import cors from '@fastify/cors';
import Fastify, { type FastifyInstance } from 'fastify';

import type { Config } from './config';
import { openDatabase } from './database';
import { answerError, Refusal } from './refusal';
import { passwordRoutes, tokenRoutes } from './routes';

// The longest address and password fit, even with every character escaped.
const MAX_BODY_BYTES = 8 * 1024;
const REQUEST_TIMEOUT_MS = 10_000;

export function buildApp({ databasePath, trustedProxies }: Config): FastifyInstance {
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: trustedProxies ?? false,
    frameworkErrors: answerError,
    logger: {
      // The route rather than the URL, in which a careless client may have put a secret.
      serializers: { req: ({ method, routeOptions }) => ({ method, url: routeOptions.url }) },
    },
  });
  const database = openDatabase(databasePath);

  app.addHook('onClose', () => void database.close());
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw new Refusal(404, 'There is no such call.');
  });
  // Any origin may call: with no cookies, a page can only use a token that it already has.
  app.register(cors, { methods: ['POST', 'DELETE'] });
  app.register(passwordRoutes, { database });
  app.register(tokenRoutes, { database });
  return app;
}
