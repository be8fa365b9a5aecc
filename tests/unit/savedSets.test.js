import { sessionOfRun } from '@/features/sessions/utils/sessionOfRun';
import { withoutSet, withSetCount } from '@/features/sessions/utils/setCorrections';
import { storageOf } from '../support/history';
import { launchPhone } from '../support/phone';
import { phoneScreens } from '../support/phoneScreens';
import { recordsFrom } from '../support/progress';
import { begin, challengeSession, DAY, HOUR, NOON, tap, workoutPlan, workoutSession } from '../support/runs';

const open = phoneScreens();

const withCount = (run, reps) => tap(tap(run, 'skipRest'), { type: 'finishSet', reps });
const hybridOf = (counts) => sessionOfRun(counts.reduce(withCount, begin(workoutPlan('reps-hybrid'))));
const hasBestTime = (session) => recordsFrom([session]).some(({ key }) => key.startsWith('bestTime'));

async function onPageOf(session) {
  const phone = await open({ storage: storageOf({ sessions: [session] }), now: NOON + HOUR });
  await phone.press('tab-history', 'history-row');
  return phone;
}

test.each([
  [0, 'completed', true],
  [1, 'completed', false],
  [16, 'abandoned', false],
])('a circuit with %d of 16 sets logged at 0 is %s, and a best time is %s', (zeros, status, isBest) => {
  const session = hybridOf([...Array(16).keys()].map((set) => (set < zeros ? 0 : 10)));
  expect([session.status, hasBestTime(session)]).toEqual([status, isBest]);
});

test('no correction completes a session that was ended', () => {
  const ended = sessionOfRun(
    tap(
      Array(15)
        .fill(10)
        .reduce(withCount, begin(workoutPlan('reps-hybrid'))),
      'end',
    ),
  );
  const left = challengeSession('pullups-500', [10], { leave: 'end' });
  expect([ended, left].map((session) => withSetCount(session, 0, 12).status)).toEqual([
    'abandoned',
    'abandoned',
  ]);
});

test('a saved plank’s seconds can be corrected, and the session’s time follows', async () => {
  const session = workoutSession('full-body', NOON);
  const phone = await onPageOf(session);
  for (const [text, seconds, isBest] of [
    ['25', 25, false],
    ['0:40', 40, true],
  ]) {
    await phone.press('=Plank');
    await phone.type('=Seconds', text);
    await phone.press('confirm');
    const [corrected] = phone.sessions();
    expect([corrected.sets[4].durationSec, corrected.activeSec, hasBestTime(corrected)]).toEqual([
      seconds,
      session.activeSec - 40 + seconds,
      isBest,
    ]);
  }
});

test('a session’s own time can be corrected, and is then no best time', async () => {
  const phone = await onPageOf(workoutSession('full-body', NOON));
  await phone.press('=Correct the time');
  await phone.type('=Duration, such as 25:00 or 25 min', '12:30');
  await phone.press('confirm');
  expect([phone.storedSessions()[0].activeSec, hasBestTime(phone.sessions()[0])]).toEqual([750, false]);
});

test('with most of ULTRA’s sets removed, its time, status and achievement follow', async () => {
  const phone = await launchPhone({
    storage: storageOf({ sessions: [workoutSession('ultra', NOON - DAY)] }),
  });
  const { correctSession } = phone.use('features/progress/services/correctSession');
  for (let removed = 0; removed < 23; removed += 1) correctSession(withoutSet(phone.sessions()[0], 0));
  expect([phone.sessions(), phone.progress('useAchievements')]).toMatchObject([
    [{ activeSec: 22 * 60, status: 'abandoned' }],
    [],
  ]);
});

test('a passed set is marked and not counted, and one-arm reps are per side everywhere', async () => {
  const phone = await open();
  await phone.start('kb-shoulders');
  await phone.tap('passSet');
  while (phone.run())
    await phone.tap(phone.run().phase !== 'work' ? 'skipRest' : phone.run().reps ? 'finishSet' : 'stopSet');
  await phone.press('=Correct a set');
  expect(phone.screenText()).toMatch(
    /15\nSETS[^]*Row · 12 kg: 6 each side[^]*Row\n24 each side[^]*Halo\nPassed\nOverhead press\n5 each side/,
  );
});
