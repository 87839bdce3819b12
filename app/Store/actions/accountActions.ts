import { authApi, type Session, UnauthorisedError } from '@Services/authApi';
import { showNotice } from '@Services/messages';

import type { Credentials } from '../../../server/src/credentials';
import { forgetSession, rememberSession, tokenOf, useAccount } from '../accountStore';

export const PLAN_KEPT = 'Account deleted. Your plan is still on this device.';

/** The one sign-in whose answer is still wanted. Signing out, or another sign-in, replaces it. */
let awaited: Promise<Session> | null = null;

/** Does not wait for the service: a session that it never hears about expires by itself. */
const endSession = (token: string): void => void authApi.logout(token).catch(() => undefined);

/** Resolves with false if the user had moved on by the time that the service answered. */
async function startSession(answer: Promise<Session>): Promise<boolean> {
  awaited = answer;
  const session = await answer;
  const isKept = await rememberSession(session, () => awaited === answer);
  if (!isKept) endSession(session.token);
  return isKept;
}

export const createAccount = (credentials: Credentials): Promise<boolean> =>
  startSession(authApi.register(credentials));

export const signIn = (credentials: Credentials): Promise<boolean> =>
  startSession(authApi.login(credentials));

export async function signOut(): Promise<void> {
  awaited = null;
  const { userId } = useAccount.getState();
  const token = userId && (await tokenOf(userId));
  await forgetSession();
  if (token) endSession(token);
}

/** Resolves with false if the service does not accept the token, and the account still exists. */
async function deleteWithToken(userId: string, token: string): Promise<boolean> {
  // By the time of the answer, someone else may have signed in.
  const isSignedIn = (): boolean => useAccount.getState().userId === userId;
  const onLateSuccess = (): void => {
    if (isSignedIn()) void forgetSession().then(() => showNotice(PLAN_KEPT));
  };
  try {
    await authApi.deleteAccount(token, { userId, onLateSuccess });
  } catch (error) {
    if (error instanceof UnauthorisedError) return false;
    throw error;
  }
  if (isSignedIn()) await forgetSession();
  return true;
}

/** Rejects, leaving the user signed in, unless the service confirms or wants the password. */
export async function deleteAccount(userId: string): Promise<'deleted' | 'needsPassword'> {
  const token = await tokenOf(userId);
  return token && (await deleteWithToken(userId, token)) ? 'deleted' : 'needsPassword';
}

export async function deleteAccountWithPassword(credentials: Credentials): Promise<void> {
  const { userId } = useAccount.getState();
  // A late answer to the last try may have signed the user out while the form was open.
  if (!userId) return;
  let token = '';
  let refusal: unknown = new Error('Your session has ended. Try again.');
  try {
    ({ token } = await authApi.login(credentials));
  } catch (error) {
    // No password is right for an account that has gone, which the service tells with no token.
    if (!(error instanceof UnauthorisedError)) throw error;
    refusal = error;
  }
  if (!(await deleteWithToken(userId, token))) throw refusal;
}
