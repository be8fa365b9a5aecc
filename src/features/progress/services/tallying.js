import { isAllRead, readHistory, useSessions } from '@/features/sessions/services/sessionStore';
import { dayOf, mondayOf, monthOf } from '@/shared/utils/days';
import { EMPTY_TALLY, tallyOf } from '../utils/tally';
import { TALLY_VERSION, useCheckpoints } from './checkpointStore';
import { currentGoals } from './goals';

// With no goals, the streak in the tally means nothing and is not shown.
const NO_GOALS = { weeklyGoal: Infinity, pastGoals: [] };

// A month of the session store → the tally after it, and what that was worked out from.
const talliedMonths = new WeakMap();

function currentRules() {
  const rules = { ...(currentGoals() ?? NO_GOALS), today: dayOf(Date.now()) };
  return { ...rules, text: JSON.stringify(rules) };
}

function tallyMonth(start, month, rules) {
  const known = talliedMonths.get(month);
  if (known?.start === start && known.rules === rules.text) return known.tally;
  const tally = tallyOf(month.sessions, rules, start);
  talliedMonths.set(month, { start, rules: rules.text, tally });
  return tally;
}

function tallyMonths(months, start = EMPTY_TALLY) {
  const rules = currentRules();
  return months.reduce((tally, month) => tallyMonth(tally, month, rules), start);
}

/** The stored months that Home has no use for. It shows this week and the last session. */
function earlierMonths() {
  const firstRecent = monthOf(mondayOf(dayOf(Date.now())));
  return useSessions
    .getState()
    .storedMonths.slice(0, -1)
    .filter((month) => month < firstRecent);
}

function usableCheckpoint() {
  const months = earlierMonths();
  return useCheckpoints
    .getState()
    .items.find(
      ({ version, lastMonth, monthCount }) =>
        version === TALLY_VERSION && months[monthCount - 1] === lastMonth,
    );
}

/** From the sessions if all are read, or else from the checkpoint and the months since. Otherwise null. */
export function currentTally() {
  const history = useSessions.getState();
  if (isAllRead(history)) return tallyMonths(history.months);
  const checkpoint = usableCheckpoint();
  if (!checkpoint || history.readAfter > checkpoint.lastMonth) return null;
  return tallyMonths(
    history.months.filter(({ month }) => month > checkpoint.lastMonth),
    checkpoint.tally,
  );
}

export function saveCheckpoint() {
  const history = useSessions.getState();
  if (!isAllRead(history) || !currentGoals()) return;
  const months = history.months.slice(0, earlierMonths().length);
  const checkpoint = { version: TALLY_VERSION, lastMonth: months.at(-1)?.month, monthCount: months.length };
  useCheckpoints.replace(months.length === 0 ? [] : [{ ...checkpoint, tally: tallyMonths(months) }]);
}

/** Tallies each month as it comes, so that years of history never hold up a timer in one piece. */
export async function readAllHistory() {
  if (isAllRead(useSessions.getState())) return;
  let tally = EMPTY_TALLY;
  await readHistory('', (month) => (tally = tallyMonths([month], tally)));
}

/** Reads as little of the history as gives the tally: the months since the checkpoint, if there is one. */
export function readRecentHistory() {
  const checkpoint = usableCheckpoint();
  return checkpoint
    ? readHistory(useSessions.getState().storedMonths[checkpoint.monthCount])
    : readAllHistory();
}
