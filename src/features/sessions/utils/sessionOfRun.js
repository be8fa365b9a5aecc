import { sumReps } from '@/features/engine';
import { withAmrapScore } from './amrapScore';

/** The session that a finished run becomes. */
export function sessionOfRun(run) {
  const { type, workoutId, templateId, name, challenge } = run.plan;
  const session = {
    id: run.sessionId,
    ...(workoutId ? { workoutId } : { templateId, name }),
    day: run.day,
    startedAt: new Date(run.startedAt).toISOString(),
    endedAt: new Date(run.phaseOpenedAt).toISOString(),
    activeSec: Math.round(run.activeMs / 1000),
    status: run.status,
    sets: run.sets,
    totalReps: sumReps(run.sets),
    ...(run.waited && type === 'circuit' && { noBestTime: true }),
    ...(challenge && { attempt: challenge.attempt }),
  };
  if (type !== 'amrap') return session;
  return withAmrapScore(
    { ...session, splitsMs: run.splitsMs },
    { rounds: run.splitsMs.length, extraReps: 0 },
  );
}
