import type { Session } from '@Services/authApi';
import { onOtherTabWrite } from '@Services/otherTabs';
import { storage } from '@Services/storage';
import { tokenStorage } from '@Services/tokenStorage';
import { z } from 'zod';
import { create } from 'zustand';

import { storedValue } from './storage/storedValue';

const KEY = 'account';

const accountSchema = z.union([
  z.object({ userId: z.string(), email: z.string(), isGuest: z.literal(false) }),
  z.object({ userId: z.null(), email: z.null(), isGuest: z.literal(true) }),
]);

const stored = storedValue(KEY, accountSchema, { userId: null, email: null, isGuest: true });

export const useAccount = create<z.infer<typeof accountSchema>>(stored.read);

export const reloadAccount = (): void => useAccount.setState(stored.read());

onOtherTabWrite(reloadAccount);

/** Tabs share the account but not the token, so a token is stored under its owner's id. */
const ownerPrefix = (userId: string): string => `${userId} `;

/** Null if this device holds no readable token of that user's. */
export async function tokenOf(userId: string): Promise<string | null> {
  const value = await tokenStorage.read().catch(() => null);
  const prefix = ownerPrefix(userId);
  return value?.startsWith(prefix) ? value.slice(prefix.length) : null;
}

/** Resolves with whether it was stored. `isWanted` can change while the keychain is at work. */
export async function rememberSession(
  { userId, email, token }: Session,
  isWanted: () => boolean,
): Promise<boolean> {
  if (!isWanted()) return false;
  try {
    await tokenStorage.write(ownerPrefix(userId) + token);
    if (!isWanted()) {
      await tokenStorage.remove();
      return false;
    }
    stored.write({ userId, email, isGuest: false });
  } catch (cause) {
    throw new Error("Couldn't save the sign-in on this device. Try signing in again.", { cause });
  }
  reloadAccount();
  return true;
}

/** Never fails, so that neither full storage nor a locked keychain keeps anyone signed in. */
export async function forgetSession(): Promise<void> {
  storage.remove(KEY);
  reloadAccount();
  await tokenStorage.remove().catch(() => undefined);
}
