import { caseless, characterCount, plain, problem } from './text';

/** A trimmed name of up to `maxLength` characters that matches none of `taken`, whatever the case. */
export function readName(text, { maxLength, taken }) {
  const value = text
    .normalize('NFC')
    .replace(/\p{Cc}/gu, ' ')
    .trim();
  if (plain(value) === '') return problem('noName');
  if (characterCount(value) > maxLength) return problem('nameTooLong', { max: maxLength });
  return taken.some((name) => caseless(name) === caseless(value)) ? problem('nameTaken') : { value };
}
