import { useMemo } from 'react';
import { usePastGoals, useProfile } from '@/features/profile/services/profileStore';
import { useOwnChallenges } from '@/features/programme/services/ownChallengeStore';
import { isAllRead, useSessions } from '@/features/sessions/services/sessionStore';
import { useToday } from '@/shared/hooks/useToday';
import { dayOf, monthOf } from '@/shared/utils/days';
import { recordKeysOf } from '../utils/recordKeys';
import { EMPTY_TALLY, recordsOf, tallyOf } from '../utils/tally';
import { currentGoals } from './goals';
import { usableStoredTally } from './storedTally';

// With no goals, the streak in the tally means nothing and is not shown.
const NO_GOALS = { weeklyGoal: Infinity, pastGoals: [] };

// A month of the session store → the tally after it, and what that was worked out from.
const talliedMonths = new WeakMap();

function currentRules() {
  const ownChallenges = useOwnChallenges
    .getState()
    .items.map(({ id, name, target }) => ({ id, name, target }));
  const rules = { ...(currentGoals() ?? NO_GOALS), today: dayOf(Date.now()), ownChallenges };
  return { ...rules, text: JSON.stringify(rules) };
}

function tallyMonth(start, month, rules) {
  const known = talliedMonths.get(month);
  if (known?.start === start && known.rules === rules.text) return known.tally;
  const tally = tallyOf(month.sessions, rules, start);
  talliedMonths.set(month, { start, rules: rules.text, tally });
  return tally;
}

export function tallyMonths(months, start = EMPTY_TALLY) {
  const rules = currentRules();
  return months.reduce((tally, month) => tallyMonth(tally, month, rules), start);
}

/** From the sessions if all are read, or else from the stored tally and the months since. Otherwise null. */
function tallyOfHistory(history) {
  if (isAllRead(history)) return tallyMonths(history.months);
  const stored = usableStoredTally();
  if (!stored || history.readAfter > stored.lastMonth) return null;
  return tallyMonths(
    history.months.filter(({ month }) => month > stored.lastMonth),
    stored.tally,
  );
}

export const currentTally = () => tallyOfHistory(useSessions.getState());

/** The tally as it would be with `replacements`, none or one, in the place of a session. */
export function tallyReplacing({ id, day }, replacements) {
  const history = useSessions.getState();
  const replaceIn = (sessions) =>
    sessions.flatMap((session) => (session.id === id ? replacements : [session]));
  const months = history.months.map((month) =>
    month.month === monthOf(day) ? { ...month, sessions: replaceIn(month.sessions) } : month,
  );
  return tallyOfHistory({ ...history, months });
}

/** `currentTally`, for a screen. Records, the streak and challenges are all read from here. */
export function useTally() {
  useToday();
  useSessions();
  usePastGoals();
  useProfile();
  useOwnChallenges();
  return currentTally();
}

/** The records in the order that they are listed. */
export function useRecords() {
  const tally = useTally();
  const records = tally?.records;
  return useMemo(() => (records ? recordsOf({ records }) : []), [records]);
}

/** The one at the heaviest weight. */
export function useRecordOf(workout) {
  const [wanted] = recordKeysOf(workout);
  return useRecords().find(({ key }) => key === wanted);
}
