/**
 * The `draft` of a setting once its text has changed. A text that `read` refuses leaves the last value that was
 * typed in full: not "20" on the way to "200", nor "23" on the way from "23:30" to nothing.
 */
export function retyped(draft, text, read) {
  const deleting = draft.text.startsWith(text);
  const wasOnTheWay = text.startsWith(draft.text) || (deleting && draft.deleting);
  const fallback = wasOnTheWay ? draft.fallback : draft.value;
  const { value = fallback, problem } = read(text);
  return { text, value, problem, fallback, deleting };
}
