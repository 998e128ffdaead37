import { z } from 'zod/v3';

export const MIN_PASSWORD_LENGTH = 8;

// Each message is a key under `fieldErrors` in `locales/<language>/account.ts`.
const fieldErrorSchema = z.enum([
  'emailMissing',
  'emailInvalid',
  'passwordMissing',
  'passwordTooShort',
]);
const FIELD_ERRORS = fieldErrorSchema.enum;

/** Keyboards append a space after autocompletion, and capitalize `i` as `İ` in Turkish. */
export const emailSchema = z
  .string()
  .trim()
  .min(1, FIELD_ERRORS.emailMissing)
  .transform((email) => email.replaceAll('İ', 'i').toLowerCase())
  .pipe(z.string().email(FIELD_ERRORS.emailInvalid));

export const currentPasswordSchema = z.string().min(1, FIELD_ERRORS.passwordMissing);
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH, FIELD_ERRORS.passwordTooShort);

export function getFieldErrorKey(errors: readonly ({ message: string } | undefined)[]) {
  return fieldErrorSchema.safeParse(errors[0]?.message).data ?? null;
}
