import AsyncStorage from '@react-native-async-storage/async-storage';
import { logProblem } from '@/shared/services/problems';
import { withTimeout } from '@/shared/utils/withTimeout';
import { isUnsaved, markKey, PATIENCE_MS, useStorageHealth } from './health';
import { FORMAT_MARKER, isOwnKey, KEY } from './keyRegistry';
import { storedSizes } from './sizes';

const RETRY_MS = 3_000;

// Key → { records, stored, markStored }. Only a key's latest records are worth writing.
const pending = new Map();
// Key → its writing under way. Each key has its own turn, so one that hangs holds up no other.
const underWay = new Map();
let isSuspended = false;
let isMarked = false;
let retryTimer;

async function store(key, records) {
  const text = records.map((record) => JSON.stringify(record)).join('\n');
  await (text ? AsyncStorage.setItem(key, text) : AsyncStorage.removeItem(key));
  storedSizes.set(key, text.length);
}

function noteTrouble(key, cause) {
  // Logging is a write too, so only a key's first failure is logged, and never the log's own.
  if (key === KEY.log || isUnsaved(key)) return;
  logProblem(key, cause);
  markKey('unsaved', key, true);
}

async function tryWrite(key, records) {
  const slow = setTimeout(() => noteTrouble(key, 'The write has not finished'), PATIENCE_MS);
  try {
    await store(key, records);
    markKey('unsaved', key, false);
    return true;
  } catch (error) {
    noteTrouble(key, error);
    retryTimer ??= setTimeout(() => {
      retryTimer = undefined;
      flushWrites();
    }, RETRY_MS);
    return false;
  } finally {
    clearTimeout(slow);
  }
}

async function drain(key) {
  while (pending.has(key) && !isSuspended) {
    const { records, markStored } = pending.get(key);
    if (!(await tryWrite(key, records))) break;
    if (pending.get(key).records !== records) continue;
    pending.delete(key);
    markStored();
  }
  underWay.delete(key);
}

/** Tries every pending write. */
export function flushWrites() {
  for (const key of pending.keys()) {
    if (!underWay.has(key)) underWay.set(key, Promise.resolve(key).then(drain));
  }
  return Promise.all(underWay.values());
}

/** Queues `records` as the whole of `key`, and keeps trying until they are stored. */
export function writeRecords(key, records) {
  if (!isMarked && records.length > 0) {
    isMarked = true;
    writeRecords(FORMAT_MARKER.key, [FORMAT_MARKER.record]);
  }
  const write = pending.get(key) ?? {};
  write.records = records;
  write.stored ??= new Promise((resolve) => (write.markStored = resolve));
  pending.set(key, write);
  flushWrites();
}

/** Resolves once `key` has nothing left to write. */
export const whenStored = async (key) => pending.get(key)?.stored;

export function stopWriting() {
  isSuspended = true;
}

export const removeKeys = (keys) => withTimeout(AsyncStorage.multiRemove(keys.filter(isOwnKey)), PATIENCE_MS);

/** Removes every key, has `forgetAll` empty the stores, and drops the pending writes. Rejects if storage refuses. */
export async function eraseStorage(forgetAll) {
  isSuspended = true;
  try {
    await withTimeout(Promise.all(underWay.values()), PATIENCE_MS);
    await removeKeys(await withTimeout(AsyncStorage.getAllKeys(), PATIENCE_MS));
    useStorageHealth.setState({ unreadable: [], unsaved: [] });
    forgetAll();
    pending.clear();
    isMarked = false;
  } catch (error) {
    logProblem('reset', error);
    throw error;
  } finally {
    isSuspended = false;
    flushWrites();
  }
}
