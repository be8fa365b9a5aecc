import { forecastDay, repsByDay, repsOn } from '@/features/challenges/utils/attemptFacts';
import { WORKOUT_BY_ID } from '@/features/programme/constants/workouts';
import { attemptsAt } from '@/features/progress/utils/attempts';
import { currentAttempt } from '@/features/progress/utils/tally';
import { leadSeconds, projectedRounds, splitsToBeat } from '@/features/sessions/utils/amrapPace';
import { withAmrapScore } from '@/features/sessions/utils/amrapScore';
import { withSections } from '@/features/sessions/utils/sections';
import { storageOf } from '../support/history';
import { launchPhone } from '../support/phone';
import { progressFrom, recordsFrom, recordsOn, tallyOn } from '../support/progress';
import {
  amrapSession,
  begin,
  challengeSession,
  DAY,
  MINUTE,
  NOON,
  SECOND,
  workoutPlan,
  workoutSession,
} from '../support/runs';

const PULL_UPS = WORKOUT_BY_ID['pullups-500'];

const recordOf = (records, key) => records.find((found) => found.key === key);
const cindy = (rounds, daysLater = 0) =>
  amrapSession('cindy', Array(rounds).fill(MINUTE), { now: NOON + daysLater * DAY });
const pullUps = (sets, daysLater, options) =>
  challengeSession('pullups-500', sets, { now: NOON + daysLater * DAY, ...options });

describe('500 pull-ups', () => {
  async function doSession(phone, sets, leave) {
    const attempt = currentAttempt(tallyOn(phone.sessions()), PULL_UPS);
    await phone.start(workoutPlan('pullups-500', { attempt }));
    for (const reps of sets) {
      await phone.tap('skipRest');
      await phone.tap({ type: 'finishSet', reps }, 29 * SECOND);
      await phone.relaunch();
    }
    if (leave) await phone.tap(leave, 10 * SECOND);
    await phone.relaunch(DAY);
  }

  test('over days and restarts, with one session abandoned, every rep counts once and completion comes once', async () => {
    const phone = await launchPhone();
    await doSession(phone, [100, 50], 'finishForToday');
    await doSession(phone, [200], 'end');
    expect(phone.progress('useChallengeProgress')).toEqual([
      { workoutId: 'pullups-500', attempt: 1, repsDone: 350 },
    ]);
    await doSession(phone, [100, 50]);

    const sessions = phone.storedSessions();
    expect(sessions.map(({ status, activeSec }) => [status, activeSec])).toEqual([
      ['completed', 70],
      ['abandoned', 40],
      ['completed', 60],
    ]);
    const last = sessions.at(-1);
    expect(phone.progress('useChallengeProgress')).toMatchObject([
      { repsDone: 500, completedAt: last.endedAt },
    ]);
    expect(recordOf(recordsOn(phone), 'bestTime:pullups-500')).toMatchObject({
      value: 170,
      sessionId: last.id,
    });
    expect(recordOf(recordsOn(phone), 'maxReps:pull-up').value).toBe(100);
    expect(phone.progress('useAchievements').filter(({ id }) => id === 'pullups-500')).toHaveLength(1);
  });

  test('abandoned reps at the target complete nothing until a session is completed', () => {
    const abandoned = [0, 1, 2].map((day) => pullUps([200], day, { leave: 'end' }));
    expect(progressFrom(PULL_UPS, abandoned)).toMatchObject({ repsDone: 600, completedAt: undefined });
    expect(recordsFrom(abandoned)).toEqual([]);
    const next = pullUps([1], 3, { attempt: { number: 1, reps: 600 } });
    expect(progressFrom(PULL_UPS, [...abandoned, next]).completedAt).toBe(next.endedAt);
  });

  test('goes by date, and then by when a session last had a set added', async () => {
    const phone = await launchPhone({ storage: storageOf({ sessions: [pullUps([200, 200], -1)] }) });
    const logSet = (reps) =>
      phone.step(() =>
        phone
          .use('features/challenges/services/logSet')
          .logSet(PULL_UPS, currentAttempt(tallyOn(phone.sessions()), PULL_UPS), reps),
      );
    await logSet(10);
    await phone.start('pullups-500');
    for (const action of [{ type: 'finishSet', reps: 80 }, 'end']) await phone.tap(action);
    await phone.wait(MINUTE);
    await logSet(10);
    expect(phone.sessions().at(-1).logged).toBe(true);
    expect(phone.progress('useChallengeProgress')).toMatchObject([
      { repsDone: 500, completedAt: phone.sessions().at(-1).endedAt },
    ]);
  });

  test('a new attempt opens on the challenge’s own count, not the last one’s leftover', () => {
    const attempt = currentAttempt(tallyOn([pullUps([200, 200, 98, 2], 0)]), PULL_UPS, { attempt: 2 });
    expect(begin(workoutPlan('pullups-500', { attempt })).reps).toBe(5);
  });

  test('a faster second attempt is the record, and a slower third is not', () => {
    const attempts = [5, 4, 10].map((sets, index) =>
      pullUps(Array(sets).fill(500 / sets), index, { attempt: { number: index + 1, reps: 0 } }),
    );
    expect(recordOf(recordsFrom(attempts), 'bestTime:pullups-500')).toMatchObject({
      value: 88,
      sessionId: attempts[1].id,
    });
  });

  test('only its own sessions count', () => {
    expect(progressFrom(PULL_UPS, [workoutSession('full-body', NOON), cindy(5)]).repsDone).toBe(0);
  });

  test('Start again opens an empty attempt that survives a restart, and keeps what was earned', async () => {
    const phone = await launchPhone({ storage: storageOf({ sessions: [pullUps([200, 200, 100], -1)] }) });
    const earned = [recordsOn(phone), phone.progress('useAchievements')];
    await phone.step(() =>
      phone.use('features/progress/services/progressStores').openNextAttempt(PULL_UPS, { number: 1 }),
    );
    await phone.relaunch();
    expect(phone.progress('useChallengeProgress')).toEqual([
      { workoutId: 'pullups-500', attempt: 2, repsDone: 0, openedOn: '2027-01-06' },
    ]);
    expect([recordsOn(phone), phone.progress('useAchievements')]).toEqual(earned);
  });

  test('its page has today’s reps and the days', () => {
    const sessions = [pullUps([30, 20], -2), pullUps([25], 0), pullUps([15], 0.1)];
    const [attempt] = attemptsAt(PULL_UPS, sessions);
    expect(repsOn(attempt, '2027-01-06')).toBe(40);
    expect(repsByDay(attempt).map(({ reps }) => reps)).toEqual([50, 0, 40]);
  });

  test.each([
    [
      '20 a day for two days',
      [
        [20, -1],
        [20, 0],
      ],
      '2027-01-29',
    ],
    [
      '10 a day in the last two weeks, whatever came before',
      [
        [200, -14],
        [70, -13],
        [70, -2],
      ],
      '2027-01-22',
    ],
    ['nothing for two weeks', [[200, -14]], null],
  ])('forecasts the finish from %s', (_, days, finishDay) => {
    const sessions = days.map(([reps, day]) => pullUps([reps], day));
    expect(forecastDay(PULL_UPS, attemptsAt(PULL_UPS, sessions)[0], sessions, '2027-01-06')).toBe(finishDay);
  });
});

describe('an AMRAP', () => {
  test('12 rounds and 7 reps is 367 reps and a record of 12, and no record for a set', () => {
    const session = withAmrapScore(cindy(11), { rounds: 12, extraReps: 7 });
    expect(session.totalReps).toBe(367);
    expect(recordsFrom([session])).toMatchObject([{ key: 'maxRounds:cindy', value: 12 }]);
  });

  test('a tie is no record', () => {
    const first = cindy(12);
    const tie = cindy(12, 1);
    expect(recordsFrom([first, tie])).toMatchObject([{ sessionId: first.id }]);
  });

  test('needs the full clock and a round', () => {
    const sessions = [cindy(0), { ...cindy(9, 1), status: 'abandoned' }];
    expect([recordsFrom(sessions), tallyOn(sessions).earned.cindy]).toEqual([[], undefined]);
  });

  test('projects rounds from the pace, and lowers them in a slow round', () => {
    const project = (elapsedSec) => projectedRounds([60_000, 120_000], elapsedSec * SECOND, 20 * MINUTE);
    expect([projectedRounds([], 5000, 20 * MINUTE), project(120), project(179), project(300)]).toEqual([
      null,
      20,
      20,
      12,
    ]);
  });

  test('compares with the record attempt at the same point', () => {
    const lead = (splits, elapsed) =>
      leadSeconds(
        splits.map((s) => s * SECOND),
        elapsed * SECOND,
        [60_000, 130_000],
      );
    expect([
      lead([], 30),
      lead([], 70),
      lead([50], 100),
      lead([50], 140),
      lead([50, 135], 400),
      lead([1, 2, 3], 4),
    ]).toEqual([null, -10, 10, -10, -5, Infinity]);
    expect(splitsToBeat(withAmrapScore(cindy(1), { rounds: 2 }).sections[0].score, 20 * MINUTE)).toEqual([
      60_000, 1_200_000,
    ]);
  });
});

describe('records', () => {
  test('a circuit’s best time needs a strictly shorter time and at least as many reps', () => {
    const results = [
      [900, 90],
      [800, 89],
      [900, 99],
      [850, 90],
    ];
    const sessions = results.map(([activeSec, totalReps], day) => ({
      ...withSections(workoutSession('starter', NOON + day * DAY), [
        { type: 'circuit', activeSec, sets: [{ exerciseId: 'air-squat', reps: totalReps }] },
      ]),
      status: 'completed',
    }));
    const best = (count) => recordOf(recordsFrom(sessions.slice(0, count)), 'bestTime:starter').sessionId;
    expect([3, 4].map(best)).toEqual([sessions[0].id, sessions[3].id]);
  });

  test('deleting the record’s session brings back the one before, lowers progress and keeps achievements', async () => {
    const sessions = [
      cindy(10, -4),
      cindy(12, -3),
      pullUps([200, 200], -2),
      pullUps([100], -1, { attempt: { number: 1, reps: 400 } }),
    ];
    const phone = await launchPhone({ storage: storageOf({ sessions }) });
    const achievements = phone.progress('useAchievements');
    for (const session of [sessions[1], sessions[3]]) {
      await phone.step(() => phone.use('features/sessions/services/sessionStore').deleteSession(session));
    }
    await phone.relaunch();
    expect(recordsOn(phone).map(({ key, value }) => [key, value])).toEqual([
      ['maxRounds:cindy', 10],
      ['maxReps:pull-up', 200],
    ]);
    expect(phone.progress('useChallengeProgress')[0]).toEqual({
      workoutId: 'pullups-500',
      attempt: 1,
      repsDone: 400,
    });
    expect(phone.progress('useAchievements')).toEqual(achievements);
  });
});
