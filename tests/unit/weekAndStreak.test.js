import { ACHIEVEMENTS } from '@/features/progress/utils/achievements';
import { goalOfWeek, weekSummary } from '@/features/progress/utils/week';
import { dateOf, daysAfter } from '@/shared/utils/days';
import { storageOf } from '../support/history';
import { launchPhone } from '../support/phone';
import { GOAL_OF_3, readWholeHistory, streakOn, tallyOn } from '../support/progress';
import { amrapSession, challengeSession, DAY, HOUR, MINUTE, NOON, workoutSession } from '../support/runs';

const MONDAY = '2027-01-04';

const day = (offset) => daysAfter(MONDAY, offset);
const on = (offset, fields, id = 'starter') =>
  workoutSession(id, dateOf(day(offset)).getTime() + 12 * HOUR, fields);
const onDays = (...offsets) => offsets.map((offset) => on(offset));
const range = (count) => [...Array(count).keys()];

describe('the ring', () => {
  test('299 active seconds do not fill it and 300 do, and it can pass the goal', () => {
    const count = (sessions) => weekSummary(sessions, day(6)).ringCount;
    expect([299, 300].map((activeSec) => count([on(0, { activeSec })]))).toEqual([0, 1]);
    expect(count(onDays(-1, 0, 2, 2, 6, 7))).toBe(4);
  });

  test('an abandoned session adds minutes only', () => {
    const sessions = [on(0, { status: 'abandoned', activeSec: 600 })];
    expect(weekSummary(sessions, MONDAY)).toMatchObject({ ringCount: 0, sessionCount: 0, minutes: 10 });
    expect(streakOn(sessions, GOAL_OF_3, MONDAY)).toBe(0);
  });

  test('a week runs through New Year', () => {
    const week = weekSummary(onDays(-7, -4, -1), '2027-01-01');
    expect([week.ringCount, week.days[0].day, week.days[6].day]).toEqual([3, '2026-12-28', '2027-01-03']);
  });
});

describe('the streak', () => {
  test.each([
    ['counts days, not sessions', [0, 0, 2], 6, 2],
    ['is kept by a week at 3/3 with four rest days', [0, 2, 4], 7, 3],
    ['ends with a week at 1/3', [2], 7, 0],
    ['is 1 after training on the Monday after a missed week', [2, 7], 7, 1],
    ['lasts through an empty week until that has ended', [0, 1, 2], 13, 3],
    ['is 0 after three weeks away', [0, 1, 2], 28, 0],
    ['starts anew after an empty week in between', [0, 1, 2, 14, 15, 16], 21, 3],
  ])('%s', (_, trained, today, streak) => {
    expect(streakOn(onDays(...trained), GOAL_OF_3, day(today))).toBe(streak);
  });

  test('a short session is a training day, though it does not help the week', () => {
    const tabatas = [0, 1, 2].map((offset) => on(offset, {}, 'tabata'));
    expect([6, 7].map((today) => streakOn(tabatas, GOAL_OF_3, day(today)))).toEqual([3, 0]);
  });

  test('raising the goal to 5 leaves last week’s 3/3 met, and applies to this week', async () => {
    const phone = await launchPhone({ storage: storageOf({ sessions: onDays(-7, -5, -3, 0, 1, 2) }) });
    await phone.changeProfile({ weeklyGoal: 4 });
    await phone.changeProfile({ weeklyGoal: 5 });
    await phone.relaunch();
    await readWholeHistory(phone);
    const goals = phone.use('features/progress/services/goals').currentGoals();
    expect([2, 7].map((today) => streakOn(phone.sessions(), goals, day(today)))).toEqual([6, 0]);
  });

  test('a goal lowered while the clock was weeks ahead judges the weeks in between', async () => {
    const phone = await launchPhone({
      storage: storageOf({ sessions: onDays(-7, -5, -3, 0, 1) }),
      now: NOON + 21 * DAY,
    });
    await phone.changeProfile({ weeklyGoal: 2 });
    await phone.moveClock(-21 * DAY);
    await phone.relaunch();
    await readWholeHistory(phone);
    const goals = phone.use('features/progress/services/goals').currentGoals();
    expect([goalOfWeek(goals, day(-7)), streakOn(phone.sessions(), goals, day(7))]).toEqual([3, 5]);
  });

  test('a clock that is set back into earlier weeks does not judge them again', async () => {
    const phone = await launchPhone({ storage: storageOf({ sessions: onDays(-7, -5, -3, 0, 1) }) });
    await phone.changeProfile({ weeklyGoal: 5 });
    await phone.moveClock(-7 * DAY + 3 * HOUR);
    await phone.relaunch();
    expect(goalOfWeek(phone.use('features/progress/services/goals').currentGoals(), day(-7))).toBe(3);
  });

  test('Sunday 23:55 to 00:15 is one Sunday session', async () => {
    const phone = await launchPhone({ now: new Date(2027, 0, 10, 23, 55).getTime() });
    await phone.start('cindy');
    await phone.wait(21 * MINUTE);
    expect(phone.storedSessions()).toMatchObject([{ day: '2027-01-10', activeSec: 1200 }]);
  });
});

describe('achievements', () => {
  const daily = (count) => onDays(...range(count));
  const weeks = (count) => range(count).flatMap((week) => onDays(7 * week, 7 * week + 2, 7 * week + 4));
  const cumulative = (id, sets, last) => [
    challengeSession(id, sets, { now: NOON }),
    challengeSession(id, [last], { now: NOON + HOUR }),
  ];

  // Each history earns its achievement with its last session.
  const HISTORIES = {
    'first-session': [on(0, { status: 'abandoned' }), on(1)],
    'sessions-10': daily(10),
    'sessions-50': daily(50),
    'streak-3': daily(3),
    'streak-7': [on(-14), ...daily(7)],
    'streak-30': weeks(10),
    'first-week': [on(0, {}, 'tabata'), ...onDays(1, 2, 3)],
    'four-weeks': [...onDays(-14, -13, -12), ...weeks(4)],
    'first-tabata': [on(0, { status: 'abandoned' }, 'tabata'), on(1, {}, 'tabata')],
    ultra: [on(0, { status: 'abandoned' }, 'ultra'), on(1, {}, 'ultra')],
    'pullups-500': cumulative('pullups-500', [200, 200, 99], 1),
    'pushups-1000': cumulative('pushups-1000', [200, 200, 200, 200, 199], 1),
    cindy: [amrapSession('cindy', []), amrapSession('cindy', [MINUTE], { now: NOON + HOUR })],
    'kb-amrap': [amrapSession('kb-amrap', []), amrapSession('kb-amrap', [MINUTE], { now: NOON + HOUR })],
  };

  test('there are 14', () => {
    expect(ACHIEVEMENTS.map(({ id }) => id)).toEqual(Object.keys(HISTORIES));
    expect(ACHIEVEMENTS).toHaveLength(14);
  });

  test.each(Object.entries(HISTORIES))('%s unlocks at its threshold, and once', (id, sessions) => {
    const last = sessions.at(-1);
    const earned = (history) => tallyOn(history, last.day).earned[id];
    const expected = { id, unlockedAt: last.endedAt, sessionId: last.id };
    expect([sessions.slice(0, -1), sessions, [...sessions, { ...last, id: 'again' }]].map(earned)).toEqual([
      undefined,
      expected,
      expected,
    ]);
  });

  test('lowering the weekly goal unlocks nothing until a session is completed', async () => {
    const phone = await launchPhone({ storage: storageOf({ sessions: onDays(0, 1) }) });
    const hasFirstWeek = () => phone.progress('useAchievements').some(({ id }) => id === 'first-week');
    await phone.changeProfile({ weeklyGoal: 2 });
    await phone.relaunch();
    expect(hasFirstWeek()).toBe(false);
    await phone.start('warm-up');
    await phone.wait(6 * MINUTE);
    expect(hasFirstWeek()).toBe(true);
  });
});
