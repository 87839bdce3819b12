import { Platform } from 'react-native';
import { z } from 'zod';

import type { Credentials } from '../../server/src/credentials';

const DEVELOPMENT_URL = 'http://127.0.0.1:4100';
const OWN_COMPUTER = ['127.0.0.1', 'localhost', '[::1]'];
const TIMEOUT_MS = 10_000;
const UNREACHABLE = "Couldn't reach the sign-in service";
export const NOT_SET_UP = 'Sign-in is not set up in this build.';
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
  /** Succeeds too if that account is already gone, whatever the token. */
  deleteAccount: (token: string, deletion: Deletion) => Promise<void>;
}

interface Deletion {
  userId: string;
  /** The service confirmed it after all, once the call had timed out. */
  onLateSuccess: () => void;
}

/** Null in a release that was given no address: any app on the user's device could hold that port. */
export function serviceUrl(): string | null {
  const given = process.env.EXPO_PUBLIC_AUTH_URL;
  if (given) return given.replace(/\/$/, '');
  const isServedLocally = Platform.OS === 'web' && OWN_COMPUTER.includes(location.hostname);
  return __DEV__ || isServedLocally ? DEVELOPMENT_URL : null;
}

/** The service does not accept the password or the token. */
export class UnauthorisedError extends Error {}

interface Answer {
  status: number;
  body: unknown;
}

async function exchange(url: string, request: RequestInit): Promise<Answer> {
  const response = await fetch(url, request);
  const { status } = response;
  return { status, body: status === 204 ? undefined : await response.json() };
}

/** Resolves with null if there is no readable answer, however long that takes. */
async function send(route: string, request: RequestInit): Promise<Answer | null> {
  const url = serviceUrl();
  if (!url) throw new Error(NOT_SET_UP);
  return exchange(url + route, request).catch(() => null);
}

/** A timer of its own, since on Android Expo's fetch never settles an aborted, half-read body. */
function inTime(answer: Promise<Answer | null>, onTimeout: () => void): Promise<Answer | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      resolve(null);
      onTimeout();
    }, TIMEOUT_MS);
    void answer.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

function post(route: string, request: RequestInit): Promise<Answer | null> {
  const controller = new AbortController();
  const answer = send(route, { ...request, method: 'POST', signal: controller.signal });
  return inTime(answer, () => controller.abort());
}

function errorFor(answer: Answer | null): Error {
  const message = refusalSchema.safeParse(answer?.body).data?.message;
  if (!answer || !message || !EXPLAINED_STATUSES.includes(answer.status)) {
    return new Error(UNREACHABLE);
  }
  return answer.status === 401 ? new UnauthorisedError(message) : new Error(message);
}

async function sendCredentials(route: string, credentials: Credentials): Promise<Session> {
  const answer = await post(route, {
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(credentials),
  });
  const session = sessionSchema.safeParse(answer?.body).data;
  if (!session) throw errorFor(answer);
  return session;
}

const bearer = (token: string): RequestInit => ({ headers: { Authorization: `Bearer ${token}` } });

// Not just any success: a Wi-Fi portal answers every request with a 200.
const isDone = (answer: Answer | null): boolean => answer?.status === 204;

async function logout(token: string): Promise<void> {
  const answer = await post('/auth/logout', bearer(token));
  if (!isDone(answer)) throw errorFor(answer);
}

/** Never aborted, since the service would delete the account all the same. */
async function deleteAccount(token: string, { userId, onLateSuccess }: Deletion): Promise<void> {
  const route = `/account?userId=${encodeURIComponent(userId)}`;
  const sent = send(route, { ...bearer(token), method: 'DELETE' });
  const answer = await inTime(
    sent,
    () => void sent.then((late) => isDone(late) && onLateSuccess()),
  );
  if (!isDone(answer)) throw errorFor(answer);
}

export const authApi: AuthApi = {
  register: (credentials) => sendCredentials('/auth/register', credentials),
  login: (credentials) => sendCredentials('/auth/login', credentials),
  logout,
  deleteAccount,
};
