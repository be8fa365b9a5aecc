// A launch reads only the months since the stored tally. The earlier ones wait until a screen needs them.
import { useOwnChallenges } from '@/features/programme/services/ownChallengeStore';
import {
  isAllRead,
  measureMonths,
  readHistory,
  sizeOfMonths,
  useSessions,
} from '@/features/sessions/services/sessionStore';
import { monthOf } from '@/shared/utils/days';
import { betweenReads } from '@/storage/betweenReads';
import { EMPTY_TALLY } from '../utils/tally';
import { currentGoals } from './goals';
import {
  earlierMonths,
  forgetStoredTally,
  isInStoredTally,
  TALLY_VERSION,
  usableStoredTally,
  useStoredTally,
} from './storedTally';
import { tallyMonths } from './tallyStore';

// What History shows while the rest is read.
const SCREENFUL_MONTHS = 3;

let readingAll = null;

async function readEveryMonth() {
  await betweenReads();
  await readHistory(useSessions.getState().storedMonths.at(-SCREENFUL_MONTHS) ?? '');
  // Each month is tallied as it comes, so that years of history never hold up a tap in one piece.
  let tally = EMPTY_TALLY;
  await readHistory('', (month) => (tally = tallyMonths([month], tally)));
}

/** A second call joins the first. */
export async function readAllHistory() {
  if (isAllRead(useSessions.getState())) return;
  readingAll ??= readEveryMonth().finally(() => (readingAll = null));
  await readingAll;
}

/** Reads as little of the history as gives the tally. */
export function readRecentHistory() {
  const stored = usableStoredTally();
  return stored ? readHistory(useSessions.getState().storedMonths[stored.monthCount]) : readAllHistory();
}

/** Gives up the stored tally if one of its months has changed behind the app's back, or cannot be read. */
export async function checkStoredTally() {
  const stored = usableStoredTally();
  if (!stored || isAllRead(useSessions.getState())) return;
  if ((await measureMonths(earlierMonths().slice(0, stored.monthCount))) === stored.size) return;
  forgetStoredTally();
  await readAllHistory();
}

/** Stores the tally of the earlier months, once they are themselves on the disk. */
export async function storeTally() {
  const history = useSessions.getState();
  const start = isAllRead(history) ? { monthCount: 0, size: 0, tally: EMPTY_TALLY } : usableStoredTally();
  const covered = earlierMonths();
  if (!start || !currentGoals() || !useOwnChallenges.isRead() || start.monthCount === covered.length) return;
  const added = covered.slice(start.monthCount);
  const tally = tallyMonths(
    history.months.filter(({ month }) => month >= added[0] && month <= added.at(-1)),
    start.tally,
  );
  const size = start.size + (await sizeOfMonths(added));
  if (useSessions.getState() !== history) return;
  useStoredTally.replace([
    { version: TALLY_VERSION, lastMonth: covered.at(-1), monthCount: covered.length, size, tally },
  ]);
}

/** It goes before the month is written, so no kill leaves a tally of sessions that have since changed. */
export function forgetTallyOf(month) {
  if (isInStoredTally(month)) forgetStoredTally();
}

/** Calls `change` at once if all that a change to this day touches has been read, and otherwise once it has. */
export function withHistoryFor(day, change) {
  const isKnown = isAllRead(useSessions.getState()) || !isInStoredTally(monthOf(day));
  return isKnown ? change() : readAllHistory().then(change);
}
