import { isDoneInFull, sumReps, traitsOf } from '@/features/engine';
import { lastFullInterval } from '@/features/sessions/utils/sectionResult';
import { sectionsOf } from '@/features/sessions/utils/sections';
import { bestSetKeyOf, kindOfKey, longestHoldKeyOf, recordIdOf, sectionRecordOf } from './recordKeys';

const isMore = (result, held) => result.value > (held?.value ?? 0);

// Whether a result of each kind beats the record that is held, if one is.
const IS_BETTER = {
  maxReps: isMore,
  maxHold: isMore,
  maxIntervals: isMore,
  maxRounds: (result, held) =>
    isMore(result, held) || (result.value === held?.value && result.extraReps > held.extraReps),
  // A faster one with fewer reps is no better.
  bestTime: (result, held) => !held || (result.value < held.value && result.totalReps >= held.totalReps),
};

const isLighter = ({ weights }, other) =>
  Boolean(weights && other.weights) &&
  (weights[0] < other.weights[0] || weights.at(-1) < other.weights.at(-1));

/** The records by id, with `result` if it is one. `session` needs only an `id` and `endedAt`. */
export function withResult(records, result, session) {
  const id = recordIdOf(result);
  if (!IS_BETTER[kindOfKey(result.key)](result, records[id])) return records;
  // A first result at a lighter weight than before is kept, but it is nothing to celebrate.
  const isQuiet =
    !records[id] &&
    Object.values(records).some((other) => other.key === result.key && isLighter(result, other));
  return {
    ...records,
    [id]: { ...result, sessionId: session.id, date: session.endedAt, isQuiet: isQuiet || undefined },
  };
}

/** The record that a set stands for, if any. */
function resultOfSet(set) {
  const { exerciseId, name, reps, durationSec, perSide, kg, countsUp } = set;
  const weights = kg && [kg];
  if (countsUp) return { key: longestHoldKeyOf(set), weights, value: durationSec, name };
  return exerciseId && reps > 0
    ? { key: bestSetKeyOf(exerciseId), weights, value: reps, perSide }
    : undefined;
}

const SCORES = {
  maxRounds: ({ score: { rounds, extraReps, splitsMs } }) => ({ value: rounds, extraReps, splitsMs }),
  maxIntervals: (section) => ({ value: lastFullInterval(section), intervalSec: section.intervalSec }),
  bestTime: ({ activeSec, sets, noBestTime, capped }, session) =>
    !session.noBestTime &&
    !noBestTime &&
    !capped &&
    sets.every(isDoneInFull) && { value: activeSec, totalReps: sumReps(sets) },
};

function withSectionResults(before, session, whole) {
  const section = { ...whole, sets: whole.sets.filter(({ entered }) => !entered) };
  let records = before;
  for (const set of traitsOf(section).setsAreRecords ? section.sets : []) {
    const result = resultOfSet(set);
    if (result) records = withResult(records, result, session);
  }
  const record = sectionRecordOf(session, section);
  const score = record.key && SCORES[kindOfKey(record.key)](section, session);
  return score ? withResult(records, { ...record, ...score, name: session.name }, session) : records;
}

/** The records after one more completed session. What was entered afterwards sets none. */
export const recordsAfter = (before, session) =>
  session.enteredAt
    ? before
    : sectionsOf(session).reduce((records, section) => withSectionResults(records, session, section), before);
