import * as z from 'zod/mini';
import { isDocumentId } from './ids.js';
import { LIMITS } from './limits.js';

/**
 * Field schemas. Each accepts both the text of a form field and its own parsed output, so the
 * same schema serves the form and the server. Messages are shown to coaches.
 */

export const idField = z.string().check(z.refine(isDocumentId, 'That item does not exist.'));

export function createTextField({ minLength = 0, maxLength, requiredMessage }) {
  return z
    .string(requiredMessage)
    .check(
      z.normalize('NFC'),
      z.trim(),
      z.minLength(minLength, requiredMessage),
      z.maxLength(maxLength, `Use ${maxLength} characters or fewer.`),
    );
}

function parseIntegerText(value) {
  if (typeof value !== 'string') return value;
  const text = value.normalize('NFKC').trim();
  if (text === '') return null;
  return /^\d+$/.test(text) ? Number(text) : text;
}

/** With `isOptional`, blank text parses to null. */
export function createIntegerField({ min, max, isOptional = false }) {
  const message = `Enter a whole number from ${min} to ${max}.`;
  const integer = z.int(message).check(z.gte(min, message), z.lte(max, message));
  return z.pipe(z.transform(parseIntegerText), isOptional ? z.nullable(integer) : integer);
}

const EMAIL_MESSAGE = 'Enter an email address like name@school.org.';

export const emailField = z.pipe(
  z
    .string(EMAIL_MESSAGE)
    .check(z.trim(), z.toLowerCase(), z.maxLength(LIMITS.emailLength, EMAIL_MESSAGE)),
  z.email(EMAIL_MESSAGE),
);

function normalizePlayerCode(text) {
  const separators = /[\s\-\u200B\u2010-\u2015\u2212]/g;
  return text.normalize('NFKC').replace(separators, '').toUpperCase();
}

const PLAYER_CODE_MESSAGE = `A player code has ${LIMITS.playerCodeLength} letters and digits.`;

export const playerCodeField = z
  .string(PLAYER_CODE_MESSAGE)
  .check(z.overwrite(normalizePlayerCode), z.length(LIMITS.playerCodeLength, PLAYER_CODE_MESSAGE));
