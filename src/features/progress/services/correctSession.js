// A date's logged sets are a session only while there is one.
import { deleteSession, updateSession } from '@/features/sessions/services/sessionStore';
import { completionsIn } from '../utils/tally';
import { useAchievements } from './progressStores';
import { currentTally, tallyReplacing } from './tallyStore';

export const isEmptied = (session) => Boolean(session.logged) && session.sets.length === 0;

function achievementsAfter(before, after) {
  // One that a deleted session earned is not in the tally, and stays.
  const follow = (held) =>
    before.earned[held.id]?.sessionId === held.sessionId ? (after.earned[held.id] ?? []) : held;
  return useAchievements.getState().items.flatMap(follow);
}

function effectOfReplacing(session, replacements) {
  const [before, after] = [currentTally(), tallyReplacing(session, replacements)];
  const held = useAchievements.getState().items;
  if (!before || !after) return { achievements: held, withdrawn: [], reopensChallenge: false };
  const achievements = achievementsAfter(before, after);
  return {
    achievements,
    withdrawn: held.filter(({ id }) => !achievements.some((kept) => kept.id === id)),
    reopensChallenge: completionsIn(after) < completionsIn(before),
  };
}

/** The `achievements` that a correction leaves, those `withdrawn`, and whether it `reopensChallenge`. */
export const effectOfCorrecting = (corrected) =>
  effectOfReplacing(corrected, isEmptied(corrected) ? [] : [corrected]);

export const deletingReopensChallenge = (session) => effectOfReplacing(session, []).reopensChallenge;

/** Saves a corrected session, and withdraws any achievement that only the wrong value earned. */
export function correctSession(corrected) {
  // First, since after a kill in between the uncorrected session earns them back.
  useAchievements.replace(effectOfCorrecting(corrected).achievements);
  if (isEmptied(corrected)) deleteSession(corrected);
  else updateSession(corrected);
}
