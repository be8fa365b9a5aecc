import { isCutShort, isEnoughDone, setsPerRound, sumReps } from '@/features/engine';
import { withAmrapScore } from './amrapScore';
import { roundSizesOf } from './rounds';

export const statusOfRun = ({ status, sets }) => (isEnoughDone(sets, sets.length) ? status : 'abandoned');

/** The session that a finished run becomes. */
export function sessionOfRun(run) {
  const { type, workoutId, templateId, name, challenge, movements } = run.plan;
  const session = {
    id: run.sessionId,
    type,
    ...(workoutId ? { workoutId } : { templateId, name }),
    day: run.day,
    startedAt: new Date(run.startedAt).toISOString(),
    endedAt: new Date(run.phaseOpenedAt).toISOString(),
    activeSec: Math.round(run.activeMs / 1000),
    status: statusOfRun(run),
    ...(run.status === 'completed' && !challenge && !movements && { plannedSets: run.sets.length }),
    bellKg: run.plan.bellKg,
    sets: run.sets,
    totalReps: sumReps(run.sets),
    roundSizes: roundSizesOf(run.sets.length, setsPerRound(run.plan)),
    ...((run.waited || run.sets.some(isCutShort)) && { noBestTime: true }),
    ...(challenge && { attempt: challenge.attempt }),
  };
  if (!movements) return session;
  return withAmrapScore(
    { ...session, movements, splitsMs: run.splitsMs, rounds: run.splitsMs.length },
    { rounds: run.splitsMs.length, extraReps: 0 },
  );
}
