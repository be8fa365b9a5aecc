import { useAchievements, useRecords } from '@/features/progress/services/progressStores';

/** The records that a session holds, and the achievements that it unlocked. */
export function useEarnedBy(session) {
  const isOwn = ({ sessionId }) => sessionId === session.id;
  return { records: useRecords().items.filter(isOwn), achievements: useAchievements().items.filter(isOwn) };
}
