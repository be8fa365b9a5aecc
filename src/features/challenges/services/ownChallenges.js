// The stored tally does not hold for a challenge that has changed, so the history is read first.
import { nanoid } from 'nanoid/non-secure';
import { useOwnChallenges } from '@/features/programme/services/ownChallengeStore';
import { readAllHistory } from '@/features/progress/services/historyReading';

export async function saveChallenge({ id, ...challenge }) {
  if (id) await readAllHistory();
  useOwnChallenges.put({ id: id ?? nanoid(12), ...challenge });
}

export async function deleteChallenge(id) {
  await readAllHistory();
  useOwnChallenges.remove(id);
}
