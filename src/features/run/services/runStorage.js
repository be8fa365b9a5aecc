import { packSets } from '@/features/sessions/services/sessionSchema';
import { markKey } from '@/storage/health';
import { KEY, SESSIONS_PREFIX } from '@/storage/keyRegistry';
import { readRecords } from '@/storage/reading';
import { writeRecords } from '@/storage/writing';
import { runSchema, sightingSchema } from './runSchema';

// The stored run is the only copy of a workout until its session is stored, so each write waits for those.
export const saveRun = (run) => writeRecords(KEY.run, [packSets(run)], SESSIONS_PREFIX);

export function clearRun() {
  writeRecords(KEY.run, [], SESSIONS_PREFIX);
  writeRecords(KEY.runSeen, [], SESSIONS_PREFIX);
}

/** Notes that the saved `run` was still on screen at `seenAt`, without writing all of it again. */
export const saveSighting = (run, seenAt) =>
  writeRecords(KEY.runSeen, [{ runSeenAt: run.seenAt, seenAt }], SESSIONS_PREFIX);

/** The saved run and when it was last seen, or null. */
export async function readRun() {
  const [[run] = [], [sighting] = []] = await Promise.all([
    readRecords(KEY.run, runSchema),
    readRecords(KEY.runSeen, sightingSchema),
  ]);
  // A sighting is worth a few seconds, too little to hold back the next ones for.
  markKey('unreadable', KEY.runSeen, false);
  if (!run) return null;
  return { run, seenAt: sighting?.runSeenAt === run.seenAt ? sighting.seenAt : run.seenAt };
}
