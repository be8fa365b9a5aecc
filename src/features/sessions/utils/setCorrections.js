import { isEnoughDone, outcomeOf, sumReps, traitsOf } from '@/features/engine';
import { setIndexesByRound } from './rounds';

function withSets(session, sets) {
  const wasCompleted = session.status === 'completed';
  const hasPlan = wasCompleted && !traitsOf(session).cumulative;
  const plannedSets = session.plannedSets ?? (hasPlan ? session.sets.length : undefined);
  const isEnough = plannedSets ? isEnoughDone(sets, plannedSets) : wasCompleted && sets.length > 0;
  return {
    ...session,
    sets,
    plannedSets,
    totalReps: sumReps(sets),
    status: isEnough ? 'completed' : 'abandoned',
  };
}

const withSet = (session, index, changes) =>
  withSets(
    session,
    session.sets.map((set, other) => (other === index ? { ...set, ...changes } : set)),
  );

const longerBy = (session, seconds) => ({ ...session, activeSec: Math.max(0, session.activeSec + seconds) });

export const withSetCount = (session, index, reps) =>
  reps === session.sets[index].reps ? session : withSet(session, index, { reps, outcome: outcomeOf(reps) });

export function withSetSeconds(session, index, durationSec) {
  const { durationSec: before, outcome, target = outcome ? undefined : before } = session.sets[index];
  const corrected = withSet(session, index, {
    durationSec,
    target,
    outcome: durationSec >= target ? undefined : 'stopped',
  });
  // An interval is as long as ever, however much of it was held.
  return traitsOf(session).onTheClock ? corrected : longerBy(corrected, durationSec - before);
}

export function withoutSet(session, index) {
  const rounds = setIndexesByRound(session);
  const shorter = longerBy(session, -session.sets[index].durationSec);
  return {
    ...withSets(
      shorter,
      session.sets.filter((_, other) => other !== index),
    ),
    roundSizes: session.roundSizes?.map((size, round) => size - Number(rounds[round].includes(index))),
    noBestTime: true,
  };
}

export const SESSION_SEC = { min: 0, max: 24 * 3600, step: 60, unit: 'seconds' };

export const withSessionTime = (session, activeSec) =>
  activeSec === session.activeSec ? session : { ...session, activeSec, noBestTime: true };
