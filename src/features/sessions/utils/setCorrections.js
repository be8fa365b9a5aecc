import { isEnoughDone, outcomeOf, sumReps } from '@/features/engine';
import { setIndexesByRound } from './rounds';

function withSets(session, sets) {
  const { plannedSets, status } = session;
  const totalReps = sumReps(sets);
  const isEnough = plannedSets ? isEnoughDone(sets, plannedSets) : status === 'completed' && sets.length > 0;
  return {
    ...session,
    sets,
    totalReps,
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
