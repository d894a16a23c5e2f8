import { z } from 'zod';

const MAX_EMAIL_LENGTH = 254;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;

export const NEW_PASSWORD_HINT = `At least ${MIN_PASSWORD_LENGTH} characters`;

export function createEmailField(requiredMessage: string): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, requiredMessage)
    .max(MAX_EMAIL_LENGTH, `Use at most ${MAX_EMAIL_LENGTH} characters`)
    .regex(z.regexes.unicodeEmail, 'Enter an address such as ada@example.com');
}

/** Not trimmed: spaces are part of a password. */
export function createPasswordField(requiredMessage: string): z.ZodString {
  return z
    .string()
    .min(1, requiredMessage)
    .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`);
}

export function createNewPasswordField(): z.ZodString {
  return createPasswordField('Choose a password').min(
    MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters`,
  );
}
