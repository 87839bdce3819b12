import rateLimit from '@fastify/rate-limit';
import type { Database } from 'better-sqlite3';
import type { FastifyPluginAsync, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { deleteAccount, logIn, register } from './accounts';
import {
  canonicalEmail,
  type Credentials,
  emailProblem,
  newPasswordProblem,
  passwordProblem,
} from './credentials';
import { MALFORMED_BODY, Refusal } from './refusal';
import { Scrubber } from './scrubber';
import { endSession } from './sessions';

type Routes = FastifyPluginAsync<{ database: Database }>;

const ATTEMPTS_PER_MINUTE = 10;

const bodySchema = z.object({ email: z.string(), password: z.string() });
const deletionSchema = z.object({ userId: z.string().min(1).optional() });

function credentialsIn(body: unknown, passwordRule: typeof passwordProblem): Credentials {
  const given = bodySchema.safeParse(body).data;
  if (!given) throw new Refusal(400, MALFORMED_BODY);
  const problem = emailProblem(given.email) ?? passwordRule(given.password);
  if (problem) throw new Refusal(400, problem);
  return { email: canonicalEmail(given.email), password: given.password };
}

const tokenIn = ({ headers }: FastifyRequest): string =>
  /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';

/** The calls that take a password. They share one allowance for each client address. */
export const passwordRoutes: Routes = async (app, { database }) => {
  await app.register(rateLimit, {
    max: ATTEMPTS_PER_MINUTE,
    timeWindow: '1 minute',
    errorResponseBuilder: () => new Refusal(429, 'Too many attempts. Try again in a minute.'),
  });

  app.post('/auth/register', async ({ body }, reply) =>
    reply.code(201).send(await register(database, credentialsIn(body, newPasswordProblem))),
  );
  app.post('/auth/login', ({ body }) => logIn(database, credentialsIn(body, passwordProblem)));
};

export const tokenRoutes: Routes = async (app, { database }) => {
  const scrubber = new Scrubber(database);
  // These take no body, but many clients declare a JSON one on every request.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async () => undefined);

  app.post('/auth/logout', (request, reply) => {
    endSession(database, tokenIn(request));
    return reply.code(204).send();
  });
  app.delete('/account', async (request, reply) => {
    const query = deletionSchema.safeParse(request.query).data;
    if (!query) throw new Refusal(400, 'Give one "userId", or none.');
    if (deleteAccount(database, tokenIn(request), query.userId)) scrubber.noteDeletion();
    await scrubber.whenClean();
    return reply.code(204).send();
  });
};
