// An AMRAP's score is its `rounds`, the `extraReps` of a part round, and `splitsMs`, the clock at the end of each
// round. Rounds that were added after the last tap have no split.
import { movementOf, outcomeOf } from '@/features/engine';
import { repsOfRound, repsOfRounds } from '@/features/programme/utils/workoutFacts';
import { clamp, median } from '@/shared/utils/arithmetic';
import { sectionsOf, withSection, withSections } from './sections';

// A round this much longer than the others is taken for two, with the tap between them missed.
const MISSED_TAP_FACTOR = 1.6;

const roundLengths = (splitsMs) => splitsMs.map((split, index) => split - (splitsMs[index - 1] ?? 0));

export const roundSeconds = (splitsMs) => roundLengths(splitsMs).map((ms) => Math.round(ms / 1000));

function withoutShortest(splitsMs) {
  const lengths = roundLengths(splitsMs);
  const shortest = lengths.lastIndexOf(Math.min(...lengths));
  return splitsMs.filter((_, index) => index !== shortest);
}

function withMissedTap(splitsMs) {
  const lengths = roundLengths(splitsMs);
  const longestMs = Math.max(...lengths);
  if (!(longestMs > MISSED_TAP_FACTOR * median(lengths))) return splitsMs;
  const longest = lengths.indexOf(longestMs);
  return splitsMs.flatMap((split, index) =>
    index === longest ? [split - Math.round(longestMs / 2), split] : split,
  );
}

/** A score's splits once it has been corrected to `wanted` rounds. */
export function splitsFor({ rounds, splitsMs }, wanted) {
  let splits = splitsMs;
  while (splits.length > wanted) splits = withoutShortest(splits);
  for (let count = rounds; count < wanted && splits.length - splitsMs.length === count - rounds; count += 1)
    splits = withMissedTap(splits);
  return splits;
}

/** A section whose sets are each movement's total over its score, with the part round's reps in order. */
export function withSetsOfScore(section) {
  if (!section.score) return section;
  const { rounds, extraReps } = section.score;
  const sets = section.steps.map((step, index) => {
    const { reps, timeSec, ...movement } = movementOf(step, rounds);
    const repsBefore = repsOfRound({ steps: section.steps.slice(0, index) }, rounds);
    const total =
      repsOfRounds({ steps: [step] }, rounds) + clamp(extraReps - repsBefore, { min: 0, max: reps ?? 0 });
    return {
      ...movement,
      reps: total,
      durationSec: (timeSec ?? 0) * rounds,
      outcome: reps ? outcomeOf(total) : undefined,
    };
  });
  return { ...section, sets };
}

export const hasScore = (session) => session.sections.some(({ score }) => score);

export const withScoredSets = (session) =>
  hasScore(session) ? withSections(session, sectionsOf(session).map(withSetsOfScore)) : session;

/** A session with a section's `rounds` or `extraReps` corrected, starting from the score `from`. */
export function withAmrapScore(session, changes, index = 0, from = session.sections[index].score) {
  const section = sectionsOf(session)[index];
  const { rounds, extraReps } = { ...section.score, ...changes };
  return withSection(
    session,
    withSetsOfScore({ ...section, score: { rounds, extraReps, splitsMs: splitsFor(from, rounds) } }),
  );
}

/** "14 + 3". */
export const scoreInFigures = ({ rounds, extraReps }) =>
  extraReps > 0 ? `${rounds} + ${extraReps}` : rounds;

/** "14 rounds + 3". */
export const scoreInWords = (t, { rounds, extraReps }) =>
  t('units.rounds', { count: rounds }) + (extraReps > 0 ? ` + ${extraReps}` : '');
