import { repsOfRounds } from '@/features/programme/utils/workoutFacts';
import { isCompleted } from './week';

/** Whether a session is completed, with a round in each AMRAP that has steps. */
export const isAchieved = (session) =>
  isCompleted(session) &&
  session.sections.every(({ score, steps }) => score?.rounds !== 0 || steps.length === 0);

/** Above zero if `score` is the better: by its rounds, and among equal rounds by its part reps. */
export const compareScores = (score, other) =>
  score.rounds - other.rounds || score.extraReps - other.extraReps;

/** The gap between two scores of an AMRAP: in rounds if their part reps are equal, and otherwise in reps. */
export function scoreGapInWords(t, section, other) {
  const [rounds, reps] = ['rounds', 'extraReps'].map((part) => section.score[part] - other[part]);
  return reps === 0
    ? t('units.rounds', { count: Math.abs(rounds) })
    : t('units.reps', {
        count: Math.abs(
          repsOfRounds(section, section.score.rounds) - repsOfRounds(section, other.rounds) + reps,
        ),
      });
}
