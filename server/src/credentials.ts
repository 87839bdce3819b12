// The app's forms share this file. It imports nothing, so that neither install needs the other.

export interface Credentials {
  email: string;
  password: string;
}

export const PASSWORD_LENGTH = { min: 8, max: 256 } as const;

const MAX_EMAIL_LENGTH = 254;
const EMAIL_SHAPE = /^[^@]+@[^@.]+(\.[^@.]+)+$/;
const SPACE_OR_INVISIBLE = /[\s\p{Cc}\p{Cf}\p{Cs}]/u;

/** By code point, so that an emoji is not counted twice. */
const lengthOf = (text: string): number => [...text].length;

/** The one spelling of an address, whatever its case and outer spaces. */
export const canonicalEmail = (email: string): string =>
  email.trim().toLowerCase().normalize('NFC');

export function emailProblem(typed: string): string | undefined {
  const email = canonicalEmail(typed);
  if (email === '') return 'Enter your email address.';
  if (lengthOf(email) > MAX_EMAIL_LENGTH) {
    return `Keep the email address to ${MAX_EMAIL_LENGTH} characters or fewer.`;
  }
  return EMAIL_SHAPE.test(email) && !SPACE_OR_INVISIBLE.test(email)
    ? undefined
    : 'Enter an email address like name@example.com.';
}

/** For signing in, where a short password is merely a wrong one. */
export function passwordProblem(password: string): string | undefined {
  if (password === '') return 'Enter your password.';
  return lengthOf(password) > PASSWORD_LENGTH.max
    ? `Keep the password to ${PASSWORD_LENGTH.max} characters or fewer.`
    : undefined;
}

export function newPasswordProblem(password: string): string | undefined {
  return lengthOf(password) < PASSWORD_LENGTH.min
    ? `Choose a password of at least ${PASSWORD_LENGTH.min} characters.`
    : passwordProblem(password);
}
