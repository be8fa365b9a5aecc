import { deleteSession, updateSession } from '@/features/sessions/services/sessionStore';
import { useAchievements } from './progressStores';
import { currentTally } from './tallyStore';

/** Saves a corrected session, and withdraws any achievement that only the wrong value earned. */
export function correctSession(corrected) {
  const before = currentTally();
  // A date's logged sets are a session only while there is one.
  if (corrected.logged && corrected.sets.length === 0) deleteSession(corrected);
  else updateSession(corrected);
  const after = currentTally();
  if (!before || !after) return;
  // One that a deleted session earned is not in the tally, and stays.
  const follow = (held) =>
    before.earned[held.id]?.sessionId === held.sessionId ? (after.earned[held.id] ?? []) : held;
  useAchievements.replace(useAchievements.getState().items.flatMap(follow));
}
