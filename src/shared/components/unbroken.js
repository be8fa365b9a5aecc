const NO_BREAK_SPACE = '\u00a0';
const WORD_JOINER = '\u2060';

/** `text` with nowhere to end a line inside a match of `pattern`. */
export const unbroken = (text, pattern) =>
  text.replace(pattern, (match) => match.replaceAll(' ', NO_BREAK_SPACE).replace('–', `–${WORD_JOINER}`));
