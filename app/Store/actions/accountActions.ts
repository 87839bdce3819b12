import { authApi, UnauthorisedError } from '@Services/authApi';

import type { Credentials } from '../../../server/src/credentials';
import { forgetSession, rememberSession, tokenOf, useAccount } from '../accountStore';

export const createAccount = async (credentials: Credentials): Promise<void> =>
  rememberSession(await authApi.register(credentials));

export const signIn = async (credentials: Credentials): Promise<void> =>
  rememberSession(await authApi.login(credentials));

/** Does not wait for the service: a session that it never hears about expires by itself. */
export async function signOut(): Promise<void> {
  const { userId } = useAccount.getState();
  const token = userId && (await tokenOf(userId));
  await forgetSession();
  if (token) authApi.logout(token).catch(() => undefined);
}

/** Rejects, leaving the user signed in, unless the service confirms or wants the password. */
export async function deleteAccount(userId: string): Promise<'deleted' | 'needsPassword'> {
  const token = await tokenOf(userId);
  if (!token) return 'needsPassword';
  try {
    await authApi.deleteAccount(token);
  } catch (error) {
    if (error instanceof UnauthorisedError) return 'needsPassword';
    throw error;
  }
  await forgetSession();
  return 'deleted';
}

export async function deleteAccountWithPassword(credentials: Credentials): Promise<void> {
  const { token } = await authApi.login(credentials);
  await authApi.deleteAccount(token);
  await forgetSession();
}
