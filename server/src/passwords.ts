import { hash, verify } from '@node-rs/argon2';

// The algorithm is the library's default, Argon2id.
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

/** Keyboards differ in how they encode a letter such as "é". */
const normalised = (password: string): string => password.normalize('NFC');

export const hashPassword = (password: string): Promise<string> => hash(normalised(password), COST);

/** With no hash it does the same work, so that timing does not tell which addresses are known. */
export async function passwordMatches(
  password: string,
  passwordHash: string | undefined,
): Promise<boolean> {
  if (passwordHash !== undefined) return verify(passwordHash, normalised(password));
  await hashPassword(password);
  return false;
}
