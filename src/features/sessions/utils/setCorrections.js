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

export function withSetCount(session, index, reps) {
  const correct = (set) => (set.reps === reps ? set : { ...set, reps, outcome: outcomeOf(reps) });
  return withSets(
    session,
    session.sets.map((set, other) => (other === index ? correct(set) : set)),
  );
}

export function withoutSet(session, index) {
  const rounds = setIndexesByRound(session);
  return {
    ...withSets(
      session,
      session.sets.filter((_, other) => other !== index),
    ),
    roundSizes: session.roundSizes?.map((size, round) => size - Number(rounds[round].includes(index))),
    noBestTime: true,
  };
}
