import { WORKOUT_BY_ID } from '@/features/programme/constants/workouts';
import { withSetCount } from '@/features/sessions/utils/setCorrections';
import { storageOf } from '../support/history';
import { launchPhone } from '../support/phone';
import { phoneScreens } from '../support/phoneScreens';
import { progressFrom, recordsOn } from '../support/progress';
import { amrapSession, challengeSession, DAY, HOUR, MINUTE, NOON, workoutSession } from '../support/runs';

const open = phoneScreens();

const idsOf = (phone) => phone.progress('useAchievements').map(({ id }) => id);
const recordsIn = (phone) => Object.fromEntries(recordsOn(phone).map(({ key, value }) => [key, value]));

test('on Results, which a relaunch returns to, a typed 55 becomes 5 and takes the challenge’s completion along', async () => {
  const sessions = [challengeSession('pullups-500', Array(15).fill(30), { now: NOON - DAY })];
  const phone = await open({ storage: storageOf({ sessions }) });
  await phone.press('tab-train', 'workout-pullups-500', 'start');
  await phone.tap({ type: 'finishSet', reps: 55 });
  expect(idsOf(phone)).toContain('pullups-500');

  await phone.relaunch(MINUTE);
  await phone.press('=Correct a set', '=Correct this set');
  await phone.type('=Reps (1–200)', '5');
  await phone.press('confirm');
  expect(phone.screenText()).toMatch(
    /no longer completed. You lose what it unlocked: 500 pull-ups completed/,
  );
  expect(phone.sessions()[1].totalReps).toBe(55);
  await phone.press('confirm');
  expect(phone.find('results-reps')).toHaveTextContent('5');
  expect(phone.screenText()).toContain('455/500');
  expect([idsOf(phone), recordsIn(phone)]).toEqual([['first-session'], { 'maxReps:pull-up': 30 }]);

  await phone.press('results-done');
  await phone.relaunch();
  expect(phone.shows('home-ring')).toBe(true);
});

test('on its page, a CINDY typed down to 0 rounds loses its achievement and says so, and can be rated and shared', async () => {
  const phone = await open({
    storage: storageOf({ sessions: [amrapSession('cindy', [MINUTE], { now: NOON - 60 * DAY })] }),
  });
  await phone.press('tab-history', 'history-row');
  await phone.type('=Rounds', '0');
  await phone.press('cancel');
  expect(phone.find('=Rounds').props.value).toBe('1');
  await phone.type('=Rounds', '0');
  await phone.press('confirm');
  await phone.type('=Part-round reps', '20');
  await phone.press('=Too hard', '=Share');
  expect(phone.storedSessions()).toMatchObject([
    { sections: [{ score: { rounds: 0 } }], totalReps: 20, rating: 'hard' },
  ]);
  expect([idsOf(phone), recordsIn(phone), phone.out.shared.length]).toEqual([['first-session'], {}, 1]);
  expect(phone.screenText()).toContain('did not complete the challenge');
});

test('a removed set leaves its round, the total and the best time', async () => {
  const phone = await open({ storage: storageOf({ sessions: [workoutSession('reps-hybrid', NOON - DAY)] }) });
  await phone.press('tab-history', 'history-row', '=Push-up', '=Remove set');
  expect(phone.screenText()).toMatch(
    /Round 1\nSwing\n15 reps\nGoblet squat\n10 reps\nPull-up\n5 reps\nRound 2\nSwing/,
  );
  expect([phone.storedSessions()[0].totalReps, recordsIn(phone)['bestTime:reps-hybrid']]).toEqual([
    156,
    undefined,
  ]);
});

test('Results says when too little was done, and correcting a passed set can make it enough', async () => {
  const phone = await open();
  await phone.start('reps-hybrid');
  for (let set = 0; set < 16; set += 1)
    for (const action of ['skipRest', set < 9 ? 'passSet' : 'finishSet']) await phone.tap(action);
  expect([phone.storedSessions()[0].status, phone.screenText()]).toEqual([
    'abandoned',
    expect.stringContaining('Fewer than half'),
  ]);
  await phone.press('=Correct a set', '=Correct this set', '=Reps (0–200): one more', 'confirm');
  expect(phone.storedSessions()[0].status).toBe('completed');
});

test('a correction leaves an achievement that a deleted session earned', async () => {
  const sessions = [
    amrapSession('cindy', [MINUTE], { now: NOON - DAY }),
    workoutSession('starter', NOON - HOUR),
  ];
  const phone = await launchPhone({ storage: storageOf({ sessions }) });
  phone.use('features/sessions/services/sessionStore').deleteSession(sessions[0]);
  phone.use('features/progress/services/correctSession').correctSession(withSetCount(sessions[1], 0, 5));
  expect(idsOf(phone)).toContain('cindy');
});

test('a finish that was corrected away does not let an unfinished session complete the challenge', () => {
  const corrected = withSetCount(
    challengeSession('pullups-500', [200, 200, 100], { now: NOON - DAY }),
    2,
    90,
  );
  const sessions = [corrected, challengeSession('pullups-500', [20], { leave: 'end' })];
  expect(progressFrom(WORKOUT_BY_ID['pullups-500'], sessions)).toMatchObject({
    repsDone: 510,
    completedAt: undefined,
  });
});

test('400 and 100, with the first corrected to 390 and 20 more ended, need one more set', async () => {
  const sessions = [
    withSetCount(challengeSession('pullups-500', [200, 200], { now: NOON - 3 * DAY }), 0, 190),
    challengeSession('pullups-500', [100], { now: NOON - 2 * DAY, attempt: { number: 1, reps: 400 } }),
    challengeSession('pullups-500', [20], { now: NOON - DAY, leave: 'end' }),
  ];
  const phone = await open({ storage: storageOf({ sessions }) });
  await phone.press('tab-train', 'workout-pullups-500');
  expect(phone.screenText()).toMatch(/510\/500\n.*one more set finishes it/);
});

test('1000 push-ups corrected down to 1002 stay completed', () => {
  const sessions = [
    challengeSession('pushups-1000', [200, 200, 200, 200, 195], { now: NOON - DAY, leave: 'end' }),
    withSetCount(challengeSession('pushups-1000', [10], { attempt: { number: 1, reps: 995 } }), 0, 7),
  ];
  expect(progressFrom(WORKOUT_BY_ID['pushups-1000'], sessions)).toMatchObject({
    repsDone: 1002,
    completedAt: sessions[1].endedAt,
  });
});
