import AsyncStorage from '@react-native-async-storage/async-storage';
import { logProblem } from '@/shared/services/problems';
import { isUnreadable, markKey, useStorageHealth } from './health';
import { isOwnKey, KEY } from './keyRegistry';

const RETRY_MS = 3_000;

// Key → { records, afterPrefix }. Only a key's latest records are worth writing.
const pending = new Map();
let queue = Promise.resolve();
let retryTimer;

function store(key, records) {
  if (records.length === 0) return AsyncStorage.removeItem(key);
  return AsyncStorage.setItem(key, records.map((record) => JSON.stringify(record)).join('\n'));
}

const isHeld = (key, { afterPrefix }) =>
  isUnreadable(key) || (afterPrefix && [...pending.keys()].some((other) => other.startsWith(afterPrefix)));

async function tryWrite(key, write) {
  try {
    await store(key, write.records);
    if (pending.get(key) === write) pending.delete(key);
    markKey('unsaved', key, false);
    return true;
  } catch (error) {
    // Logging is a write too, so only a key's first failure is logged, and never the log's own.
    if (key !== KEY.log && !useStorageHealth.getState().unsaved.includes(key)) {
      logProblem(key, error);
      markKey('unsaved', key, true);
    }
    clearTimeout(retryTimer);
    retryTimer = setTimeout(flushWrites, RETRY_MS);
    return false;
  }
}

async function drain() {
  const failed = new Set();
  const isDue = ([key, write]) => !failed.has(key) && !isHeld(key, write);
  for (let due = [...pending].find(isDue); due; due = [...pending].find(isDue)) {
    if (!(await tryWrite(...due))) failed.add(due[0]);
  }
}

/** Tries every pending write, one at a time. */
export function flushWrites() {
  queue = queue.then(drain);
  return queue;
}

/**
 * Queues `records` as the whole of `key`, and keeps trying until they are stored. The write waits while
 * the key is unreadable, and while any key that starts with `afterPrefix` has a write pending.
 */
export function writeRecords(key, records, afterPrefix) {
  pending.set(key, { records, afterPrefix });
  flushWrites();
}

/** Drops the pending writes and removes every key. Rejects if the keys could not be removed. */
export function eraseStorage() {
  const erasing = queue.then(async () => {
    await AsyncStorage.multiRemove((await AsyncStorage.getAllKeys()).filter(isOwnKey));
    pending.clear();
    useStorageHealth.setState({ unreadable: [], unsaved: [] });
  });
  queue = erasing.catch((error) => logProblem('reset', error));
  return erasing;
}
