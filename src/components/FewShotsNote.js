import { isSmallSample, MIN_RELIABLE_ATTEMPTS } from 'arcbook-functions/domain/shooting.js';
import { Note } from './Note.js';

/** Explains the asterisk, if any of `tallies` has one. */
export function FewShotsNote({ tallies }) {
  if (!tallies.some(isSmallSample)) return null;
  return <Note>* Few shots: under {MIN_RELIABLE_ATTEMPTS} attempts.</Note>;
}
