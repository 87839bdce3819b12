import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

export const MALFORMED_BODY = 'Send JSON with an "email" and a "password", both strings.';

/** A request that is turned down, with a message that the app may show as it is. */
export class Refusal extends Error {
  readonly statusCode: 400 | 401 | 404 | 409 | 413 | 429;

  constructor(statusCode: Refusal['statusCode'], message: string) {
    super(message);
    this.statusCode = statusCode;
  }
}

/** Fastify's own messages can quote the request, so they are replaced. Null is our own fault. */
function refusalFor(error: FastifyError | Refusal): Refusal | null {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal(413, 'The request is too large.');
  return (error.statusCode ?? 500) < 500 ? new Refusal(400, MALFORMED_BODY) : null;
}

export function answerError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = refusalFor(error);
  if (!refusal) request.log.error(error);
  if (refusal?.statusCode === 401) reply.header('www-authenticate', 'Bearer');
  reply
    .code(refusal?.statusCode ?? 500)
    .send({ message: refusal?.message ?? 'The sign-in service failed. Try again later.' });
}
