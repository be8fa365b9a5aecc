import { storageOf } from '../support/history';
import { phoneScreens } from '../support/phoneScreens';
import { recordsOn } from '../support/progress';
import { challengeSession, DAY, NOON, SECOND } from '../support/runs';

const open = phoneScreens();

const underWay = (sets, leave) =>
  open({
    storage: storageOf({ sessions: [challengeSession('pullups-500', sets, { now: NOON - DAY, leave })] }),
  });

test('two taps on Home log the last count, with a haptic, the total and the quarter', async () => {
  const phone = await underWay([100, 15]);
  await phone.press('log-set-pullups-500');
  phone.out.haptics.length = 0;
  await phone.press('confirm');
  expect(phone.screenText()).toContain('+15, now 130/500 · A quarter done: 130');
  expect(phone.screenText()).toContain('1 session under 5 min');
  await phone.wait(500);
  expect([phone.out.haptics.length > 0, phone.out.spoken.at(-1).text]).toEqual([true, 'A quarter done: 130']);
  expect([phone.find('home-ring'), phone.find('home-streak')].map(({ children }) => children[0])).toEqual([
    '0/3',
    '2',
  ]);
  await phone.press('=Undo last set');
  expect([phone.storedSessions().length, phone.shows('=Undo last set')]).toEqual([1, false]);
});

test('the set that reaches the target completes the challenge in days, with no best time, and can be undone', async () => {
  const phone = await underWay([200, 200, 90]);
  const hasAchievement = () => phone.progress('useAchievements').some(({ id }) => id === 'pullups-500');
  await phone.press('log-set-pullups-500', 'confirm');
  expect([phone.screenText(), hasAchievement()]).toEqual([
    expect.stringContaining('500/500\nCompleted in 2 days'),
    true,
  ]);
  expect(recordsOn(phone).map(({ key }) => key)).toEqual(['maxReps:pull-up']);
  await phone.press('results-done', '=Undo last set', 'confirm');
  expect([phone.screenText(), hasAchievement()]).toEqual([expect.stringContaining('490/500'), false]);
});

test('the page’s best set is the record, and the player opens on the last count', async () => {
  const phone = await underWay([40], 'end');
  await phone.press('tab-train', 'workout-pullups-500', 'log-set');
  await phone.type('=Reps (1–200)', '12');
  await phone.press('confirm');
  expect(phone.screenText()).toContain('12\nBEST SET');
  await phone.press('start');
  expect(phone.find('set-reps')).toHaveTextContent('12');
});

test('after Start again, the same day’s sets go to the new attempt', async () => {
  const phone = await underWay([10]);
  const logOne = ['log-set', 'confirm'];
  await phone.press('tab-train', 'workout-pullups-500', ...logOne, '=Start again', 'confirm', ...logOne);
  expect(phone.progress('useChallengeProgress')).toMatchObject([{ attempt: 2, repsDone: 5 }]);
});

test('Undo takes the day’s latest set, and removing its only one asks first', async () => {
  const phone = await underWay([10]);
  await phone.press(
    'log-set-pullups-500',
    'confirm',
    'log-set-pullups-500',
    '=Reps (1–200): one more',
    'confirm',
    '=Undo last set',
  );
  expect(phone.sessions()[1].sets).toMatchObject([{ reps: 10 }]);
  await phone.press('tab-history', 'history-row', '=Correct this set', '=Remove set');
  expect([phone.screenText(), phone.sessions().length]).toEqual([
    expect.stringContaining('only logged set'),
    2,
  ]);
  await phone.press('confirm');
  expect(phone.sessions()).toHaveLength(1);
});

test.each([0, 1, 2])(
  'a kill after write %d of an Undo leaves the achievement and the set together',
  async (writes) => {
    const phone = await underWay([200, 200, 90]);
    await phone.press('log-set-pullups-500', 'confirm', 'results-done', '=Undo last set');
    phone.disk.writesLeft = writes;
    await phone.press('confirm');
    await phone.relaunch();
    await phone.wait(SECOND);
    expect(phone.progress('useAchievements').some(({ id }) => id === 'pullups-500')).toBe(
      phone.sessions().length === 2,
    );
  },
);

test('after Start again, Home offers Log a set at 0, and no Undo of the finished attempt', async () => {
  const phone = await underWay([200, 200, 90]);
  await phone.press('log-set-pullups-500', 'confirm', 'results-done');
  await phone.press('tab-train', 'workout-pullups-500', '=Start again', 'tab-home');
  expect(['=0/500', 'log-set-pullups-500', '=Undo last set'].map(phone.shows)).toEqual([true, true, false]);
});

test('a set can be logged for a past day, where it sets no record, but not for one before Start again', async () => {
  const phone = await underWay([10]);
  await phone.press('tab-train', 'workout-pullups-500', 'log-set');
  expect(phone.find('=The day after')).toBeDisabled();
  await phone.type('log-reps', '30');
  await phone.press('day-back', 'day-back', 'confirm');
  expect([phone.sessions()[0], recordsOn(phone)]).toMatchObject([
    { day: '2027-01-04', totalReps: 30 },
    [{ value: 10 }],
  ]);
  expect([phone.shows('=Undo last set'), phone.screenText()]).toEqual([
    true,
    expect.stringContaining('entered afterwards'),
  ]);
  await phone.press('=Start again', 'confirm', 'log-set', 'day-back', 'confirm');
  expect([phone.screenText(), phone.sessions().length]).toEqual([
    expect.stringContaining('began on 6 Jan 2027'),
    2,
  ]);
});
