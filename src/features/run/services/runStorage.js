import { upgradeRun } from '@/features/programme/upgrade';
import { packSets } from '@/features/sessions/services/setsSchema';
import { upgrading } from '@/storage/fieldSchemas';
import { isUnsaved } from '@/storage/health';
import { KEY, SPARE_RUN_PREFIX } from '@/storage/keyRegistry';
import { readRecords } from '@/storage/reading';
import { writeRecords } from '@/storage/writing';
import { lastSeenSchema, runSchema } from './runSchema';

// Key → the id of the run that it holds. A run is the only copy of a workout until its session is stored.
const holders = new Map();
// The keys that have been read or written since the launch.
const knownKeys = new Set();

function keyFor({ sessionId }) {
  const isFree = (holders.get(KEY.run) ?? sessionId) === sessionId;
  return isFree && knownKeys.has(KEY.run) && !isUnsaved(KEY.run) ? KEY.run : SPARE_RUN_PREFIX + sessionId;
}

export function saveRun(run) {
  const key = keyFor(run);
  knownKeys.add(key);
  holders.set(key, run.sessionId);
  writeRecords(key, [packSets(run)]);
}

export function clearRun({ sessionId }) {
  for (const [key, holder] of holders) {
    if (holder !== sessionId) continue;
    holders.delete(key);
    writeRecords(key, []);
  }
  if (holders.size === 0) writeRecords(KEY.runSeen, []);
}

export function forgetStoredRuns() {
  holders.clear();
  knownKeys.add(KEY.run);
}

/** Notes that the saved `run` was still ticking at `seenAt`, without writing all of it again. */
export const saveLastSeen = (run, seenAt) => writeRecords(KEY.runSeen, [{ runSeenAt: run.seenAt, seenAt }]);

async function readRun(key) {
  const runs = await readRecords(key, upgrading(upgradeRun, runSchema));
  if (!runs || knownKeys.has(key)) return [];
  knownKeys.add(key);
  for (const { sessionId } of runs) holders.set(key, sessionId);
  return runs;
}

/** The stored runs that are not known yet, as `{ run, seenAt }`, oldest first. */
export async function readRuns(allKeys) {
  const keys = [KEY.run, ...allKeys.filter((key) => key.startsWith(SPARE_RUN_PREFIX))].filter(
    (key) => !knownKeys.has(key),
  );
  const [[lastSeen], ...found] = await Promise.all([
    readRecords(KEY.runSeen, lastSeenSchema),
    ...keys.map(readRun),
  ]);
  const copies = found.flat().sort((a, b) => a.phaseSerial - b.phaseSerial || a.seenAt - b.seenAt);
  return [...new Map(copies.map((run) => [run.sessionId, run])).values()]
    .sort((a, b) => a.seenAt - b.seenAt)
    .map((run) => ({ run, seenAt: lastSeen?.runSeenAt === run.seenAt ? lastSeen.seenAt : run.seenAt }));
}
