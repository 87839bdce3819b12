import { z } from 'zod';

import type { Credentials } from '../../server/src/credentials';

const SERVICE_URL = process.env.EXPO_PUBLIC_AUTH_URL || 'http://127.0.0.1:4100';
const TIMEOUT_MS = 10_000;
const UNREACHABLE = "Couldn't reach the sign-in service";
/** The refusals whose message is meant for the user. */
const EXPLAINED_STATUSES = [400, 401, 409, 429];

const refusalSchema = z.object({ message: z.string().min(1) });
const sessionSchema = z.object({ userId: z.string(), email: z.string(), token: z.string() });

export type Session = z.infer<typeof sessionSchema>;

/** Each call rejects with an Error whose message is for the user. */
export interface AuthApi {
  register: (credentials: Credentials) => Promise<Session>;
  login: (credentials: Credentials) => Promise<Session>;
  logout: (token: string) => Promise<void>;
  deleteAccount: (token: string) => Promise<void>;
}

/** The service does not accept the password or the token. */
export class UnauthorisedError extends Error {}

interface Answer {
  status: number;
  body: unknown;
}

async function exchange(route: string, request: RequestInit): Promise<Answer> {
  const response = await fetch(SERVICE_URL.replace(/\/$/, '') + route, request);
  const { status } = response;
  return { status, body: status === 204 ? undefined : await response.json() };
}

/** Resolves with null if no readable answer came in time. */
function answerTo(route: string, request: RequestInit): Promise<Answer | null> {
  const controller = new AbortController();
  return new Promise((resolve) => {
    // Aborting is not enough: on Android, Expo's fetch then never settles a half-read body.
    const timer = setTimeout(() => {
      resolve(null);
      controller.abort();
    }, TIMEOUT_MS);
    exchange(route, { ...request, signal: controller.signal })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

function errorFor(answer: Answer | null): Error {
  const message = refusalSchema.safeParse(answer?.body).data?.message;
  if (!answer || !message || !EXPLAINED_STATUSES.includes(answer.status)) {
    return new Error(UNREACHABLE);
  }
  return answer.status === 401 ? new UnauthorisedError(message) : new Error(message);
}

async function sendCredentials(route: string, credentials: Credentials): Promise<Session> {
  const answer = await answerTo(route, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(credentials),
  });
  const session = sessionSchema.safeParse(answer?.body).data;
  if (!session) throw errorFor(answer);
  return session;
}

async function sendToken(method: string, route: string, token: string): Promise<void> {
  const answer = await answerTo(route, { method, headers: { Authorization: `Bearer ${token}` } });
  // Not just any success: a Wi-Fi portal answers every request with a 200.
  if (answer?.status !== 204) throw errorFor(answer);
}

export const authApi: AuthApi = {
  register: (credentials) => sendCredentials('/auth/register', credentials),
  login: (credentials) => sendCredentials('/auth/login', credentials),
  logout: (token) => sendToken('POST', '/auth/logout', token),
  deleteAccount: (token) => sendToken('DELETE', '/account', token),
};
