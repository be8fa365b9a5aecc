import { useAchievements } from '@/features/progress/services/progressStores';
import { useRecords } from '@/features/progress/services/tallyStore';

/** The records that a session holds, and the achievements that it unlocked. */
export function useEarnedBy(session) {
  const isOwn = ({ sessionId }) => sessionId === session.id;
  return {
    records: useRecords().filter((record) => isOwn(record) && !record.isQuiet),
    achievements: useAchievements().items.filter(isOwn),
  };
}
