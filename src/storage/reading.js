import AsyncStorage from '@react-native-async-storage/async-storage';
import { parse } from 'valibot';
import { logProblem } from '@/shared/services/problems';
import { withTimeout } from '@/shared/utils/withTimeout';
import { markKey, PATIENCE_MS } from './health';
import { isExpendable } from './keyRegistry';
import { storedSizes } from './sizes';

/** Stands for the list of keys among the unreadable ones. */
export const KEY_LIST = '(keys)';

async function tryReading(key, read) {
  try {
    const value = await withTimeout(read(), PATIENCE_MS);
    markKey('unreadable', key, false);
    return value;
  } catch (error) {
    logProblem(key, error);
    if (isExpendable(key)) return null;
    markKey('unreadable', key, true);
    return undefined;
  }
}

/** Undefined if they could not be listed. */
export const listKeys = () => tryReading(KEY_LIST, () => AsyncStorage.getAllKeys());

function parseLines(key, text, schema) {
  const faults = [];
  const records = text.split('\n').flatMap((line) => {
    try {
      if (!line.startsWith('{')) throw new Error('Not a record');
      return [parse(schema, JSON.parse(line))];
    } catch (error) {
      faults.push(`${error.message}: ${line}`);
      return [];
    }
  });
  // One entry for the key, or a badly damaged one would push all others out of the log at every launch.
  if (faults.length > 0) logProblem(key, `${faults.length} damaged. ${faults[0]}`);
  return records;
}

/** Undefined if the read failed. */
export async function readText(key) {
  // One key at a time: on Android one bad row fails a whole multiGet.
  const text = await tryReading(key, () => AsyncStorage.getItem(key));
  storedSizes.set(key, text === undefined ? NaN : (text?.length ?? 0));
  return text;
}

/**
 * The valid records under `key`, one per line. A damaged line is logged and left out.
 * Undefined if the read failed, which is not the same as empty.
 */
export async function readRecords(key, schema) {
  const text = await readText(key);
  if (text === undefined) return undefined;
  return text ? parseLines(key, text, schema) : [];
}
