import { counter } from '@/features/engine';
import { KEY } from '@/storage/keyRegistry';
import { generateHistory, storageOf } from '../support/history';
import { launchPhone } from '../support/phone';
import { HOUR, MINUTE, NOON, SECOND, timerPlan } from '../support/runs';
import { seededRandom } from '../support/seededRandom';

describe('locked', () => {
  test('Tabata, locked 5 s into the work and reopened 90 s later: round 4, work, 15 s left', async () => {
    const phone = await launchPhone();
    await phone.start('tabata');
    await phone.wait(10 * SECOND);
    await phone.lockFor(90 * SECOND);
    expect([counter(phone.run()).current, phone.run().phase, phone.secondsLeft()]).toEqual([4, 'work', 15]);
    await phone.wait(135 * SECOND);
    expect(phone.storedSessions()).toMatchObject([
      { workoutId: 'tabata', status: 'completed', activeSec: 230 },
    ]);
  });

  test('ULTRA, sent to the background 20 times: 2700 s, 45 sets, and each minute cued once', async () => {
    const random = seededRandom(1);
    const phone = await launchPhone();
    await phone.start('ultra');
    for (let time = 0; time < 20; time += 1) {
      await phone.wait(random.between(1, 20_000));
      await phone.lockFor(random.between(1, 180_000));
    }
    expect(phone.run()).not.toBeNull();
    await phone.wait(45 * MINUTE);

    const [session] = phone.storedSessions();
    expect([session.activeSec, session.sets.length, session.totalReps]).toEqual([2700, 45, 450]);
    expect(phone.out.mostQueuedSpeech).toBe(1);
    const minutes = [
      ...phone.out.spoken.map(({ text }) => text),
      ...phone.notifications.delivered.map(({ title }) => title),
    ]
      .flatMap((words) => /^Minute (\d+)/.exec(words)?.[1] ?? [])
      .map(Number)
      .sort((a, b) => a - b);
    expect(minutes).toEqual(Array.from({ length: 45 }, (_, index) => index + 1));
  });

  test('CINDY, locked through the end: 1200 active seconds', async () => {
    const phone = await launchPhone();
    await phone.start('cindy');
    await phone.tap('countRound', MINUTE);
    await phone.lockFor(25 * MINUTE);
    expect(phone.storedSessions()).toMatchObject([
      { status: 'completed', activeSec: 1200, sections: [{ score: { rounds: 1 } }] },
    ]);
  });
});

describe('killed', () => {
  test.each([
    ['Get ready', 'tabata', []],
    ['a set of reps', 'starter', [{ type: 'stepReps', by: 1 }]],
    ['a bent rest', 'starter', ['finishSet', 'extendRest', { type: 'scaleRest', restScale: 1.5 }]],
    ['a pause', 'starter', ['finishSet', 'pause']],
    ['a timed set', 'starter', ['finishSet', 'skipRest', 'finishSet', 'skipRest']],
  ])('in %s, it comes back with the same deadline and logs', async (_, id, actions) => {
    const phone = await launchPhone();
    await phone.start(id);
    for (const action of actions) await phone.tap(action);
    const before = phone.run();
    await phone.relaunch(2 * SECOND);
    expect(phone.run()).toEqual(before);
  });

  test('CINDY at 8:00 with 6 rounds, reopened at 9:00: 6 rounds and 11:00 left', async () => {
    const phone = await launchPhone();
    await phone.start('cindy');
    await phone.wait(5 * SECOND);
    for (let round = 0; round < 6; round += 1) await phone.tap('countRound', 80 * SECOND);
    await phone.relaunch(MINUTE);
    expect([phone.run().splitsMs.length, phone.secondsLeft()]).toEqual([6, 660]);
  });

  test('with the clock set back meanwhile, it has no more time left than when it was put down', async () => {
    const phone = await launchPhone();
    await phone.start('ultra');
    await phone.wait(47 * SECOND);
    await phone.lock();
    phone.kill();
    jest.setSystemTime(NOON - HOUR);
    await phone.launch();
    expect(phone.secondsLeft()).toBe(18);
  });
});

describe('a run that ended over 30 minutes ago', () => {
  async function comeBackLate() {
    const phone = await launchPhone();
    await phone.start('tabata');
    await phone.wait(47 * SECOND);
    await phone.lock();
    await phone.relaunch(2 * HOUR);
    await phone.relaunch(MINUTE);
    expect([phone.run().doubts.length, phone.storedSessions()]).toEqual([1, []]);
    return phone;
  }

  test.each([
    [true, { status: 'completed', activeSec: 230, endedAt: new Date(NOON + 235 * SECOND).toISOString() }],
    [false, { status: 'abandoned', activeSec: 42, endedAt: new Date(NOON + 47 * SECOND).toISOString() }],
  ])('is saved by the answer %s to "did you finish?"', async (finished, session) => {
    const phone = await comeBackLate();
    await phone.tap({ type: 'answerDoubt', counts: finished });
    expect(phone.storedSessions()).toMatchObject([session]);
  });
});

describe('finishing', () => {
  async function aboutToFinish() {
    const phone = await launchPhone({ storage: storageOf({ profile: { liveCues: false } }) });
    await phone.start('cindy');
    await phone.tap('countRound', MINUTE);
    await phone.lockFor(18 * MINUTE);
    await phone.lock();
    await phone.wait(2 * MINUTE);
    phone.disk.writes.length = 0;
    return phone;
  }

  async function countWrites() {
    const phone = await aboutToFinish();
    await phone.unlock();
    expect(phone.disk.writes.length).toBeGreaterThan(4);
    return [...phone.disk.writes.keys()];
  }

  function expectSavedOnce(phone) {
    expect(phone.storedSessions()).toMatchObject([
      { workoutId: 'cindy', status: 'completed', sections: [{ score: { rounds: 1 } }] },
    ]);
    expect(phone.disk.entries.has(KEY.run)).toBe(false);
    expect(phone.disk.entries.get(KEY.achievements)).toContain('"cindy"');
    expect(phone.disk.entries.get(KEY.records)).toContain('maxRounds:cindy');
  }

  test('5/0 × 1 finishes and is saved once', async () => {
    const phone = await launchPhone();
    await phone.start(timerPlan(5, 0, 1));
    await phone.wait(MINUTE);
    await phone.relaunch();
    expect(phone.storedSessions()).toMatchObject([{ name: 'Timer', status: 'completed', activeSec: 5 }]);
  });

  test('killed at each single write, it leaves exactly one session', async () => {
    for (const write of await countWrites()) {
      const phone = await aboutToFinish();
      phone.disk.writesLeft = write;
      await phone.unlock();
      await phone.relaunch();
      expectSavedOnce(phone);
    }
  });

  test.each(['retries', 'is killed'])(
    'when each single write fails and the app %s, it leaves exactly one',
    async (next) => {
      for (const write of await countWrites()) {
        const phone = await aboutToFinish();
        let failedKey;
        phone.disk.fails = (call, key) => {
          if (phone.disk.writes.length === write) failedKey ??= key;
          return call !== 'getItem' && key === failedKey;
        };
        await phone.unlock();
        expect(phone.health().unsaved).toEqual([failedKey]);
        phone.disk.fails = () => false;
        await (next === 'retries' ? phone.wait(5 * SECOND) : phone.relaunch());
        expect(phone.health().unsaved).toEqual([]);
        expectSavedOnce(phone);
      }
    },
  );
});

test('a set writes under 8 KB and no history, however long the history or the run', async () => {
  const phone = await launchPhone({ storage: storageOf({ sessions: generateHistory(300, 2, NOON) }) });
  await phone.start('beast-mode');
  while (phone.run().sets.length < 28)
    await phone.tap(phone.run().phase === 'rest' ? 'skipRest' : 'finishSet', 5 * SECOND);
  await phone.tap('skipRest');
  phone.disk.writes.length = 0;
  await phone.tap('finishSet', MINUTE);
  await phone.wait(30 * SECOND);
  expect(new Set(phone.disk.writes.map(({ key }) => key))).toEqual(new Set([KEY.run, KEY.runSeen]));
  expect(phone.disk.writes.reduce((sum, { bytes }) => sum + bytes, 0)).toBeLessThan(8 * 1024);
});
