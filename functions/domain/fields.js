import * as z from 'zod/mini';
import { isDocumentId } from './ids.js';
import { LIMITS } from './limits.js';

/**
 * Field schemas. Each accepts both the text of a form field and its own parsed output, so the
 * same schema serves the form and the server. Messages are shown to coaches.
 */

const ID_MESSAGE = 'That item does not exist.';

export const idField = z.string().check(z.refine(isDocumentId, ID_MESSAGE));

/** An id that a client generates. Composite ids use "_" as their separator, so it has none. */
export const generatedIdField = z.string().check(z.regex(/^[A-Za-z0-9-]{1,64}$/, ID_MESSAGE));

/** Truncating an emoji leaves a lone surrogate, which has no UTF-8 encoding and fails the write. */
function removeLoneSurrogates(text) {
  return text.replace(/([\uD800-\uDBFF][\uDC00-\uDFFF])|[\uD800-\uDFFF]/g, '$1');
}

export function createTextField({ minLength = 0, maxLength, requiredMessage }) {
  return z
    .string(requiredMessage)
    .check(
      z.overwrite(removeLoneSurrogates),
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

const PLAYER_CODE_PATTERN = new RegExp(`^[A-Z0-9]{${LIMITS.playerCodeLength}}$`);
const PLAYER_CODE_MESSAGE = `A player code has ${LIMITS.playerCodeLength} letters and digits.`;

export const playerCodeField = z
  .string(PLAYER_CODE_MESSAGE)
  .check(z.overwrite(normalizePlayerCode), z.regex(PLAYER_CODE_PATTERN, PLAYER_CODE_MESSAGE));
