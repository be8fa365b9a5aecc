import { MAX_RUNGS } from '@/features/programme/constants/ranges';
import { DECIMAL, plain, problem, readAmount } from '@/shared/utils/typedInput';

const DASH = /\s*[-‐‑‒–—−]\s*/;
const LIST_MARK = /\s*[,;/]\s*|\s+/;

const rungsBetween = (from, to) =>
  Array.from({ length: Math.abs(to - from) + 1 }, (_, step) => from + step * Math.sign(to - from));

/** A count within `range`, or a ladder of them: "21-15-9", "1, 2, 3", "1 2 3", or "1-5" for all from 1 to 5. */
export function readReps(text, range) {
  const typed = plain(text);
  if (DECIMAL.test(typed) || !/\d\D+\d/.test(typed)) {
    const count = readAmount(typed, range);
    return count.problem?.key === 'problems.notWhole' && typed.includes(',')
      ? problem('ladderOrDecimal', { typed, ladder: typed.replace(',', ', ') })
      : count;
  }
  const isDashed = DASH.test(typed);
  const parts = typed.split(isDashed ? DASH : LIST_MARK).filter(Boolean);
  if (!parts.every((part) => /^\d+$/.test(part))) return problem('notALadder');
  const counts = parts.map((part) => readAmount(part, range));
  const refused = counts.find((count) => count.problem);
  if (refused) return refused;
  const values = counts.map(({ value }) => value);
  const rungs = isDashed && values.length === 2 ? rungsBetween(...values) : values;
  if (rungs.length > MAX_RUNGS) return problem('tooManyRungs', { max: MAX_RUNGS });
  return { value: rungs.length === 1 ? rungs[0] : rungs };
}
