import { emailField } from 'arcbook-functions/domain/fields.js';
import { coachSchema } from 'arcbook-functions/domain/schemas.js';
import * as z from 'zod/mini';

export const MIN_PASSWORD_LENGTH = 8;

export const emailSchema = z.object({ email: emailField });

export const signInSchema = z.extend(emailSchema, {
  password: z.string().check(z.minLength(1, 'Enter your password.')),
});

export const signUpSchema = z.extend(coachSchema, {
  email: emailField,
  password: z
    .string()
    .check(z.minLength(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)),
});
