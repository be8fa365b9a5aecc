import { withSections } from '@/features/sessions/utils/sections';
import { workoutOfTimer } from '@/features/timer/utils/quickTimer';
import { KEY } from '@/storage/keyRegistry';
import { SEED } from '../support/arbitraries';
import { storageOf } from '../support/history';
import { createPhone, launchPhone } from '../support/phone';
import { readWholeHistory } from '../support/progress';
import { DAY, HOUR, MINUTE, NOON, SECOND, timerPlan, workoutSession } from '../support/runs';
import { seededRandom } from '../support/seededRandom';

const HILL = workoutOfTimer({ id: 'hill', name: 'Hill', workSec: 30, restSec: 15, rounds: 6 });

const appData = (phone) => phone.use('features/appData/services/appData');
const templates = (phone) => phone.use('features/programme/services/templateStore').useTemplates;
const trainedOn = (...days) => days.map((day) => workoutSession('starter', NOON + day * DAY - HOUR));

async function launchWithout(key, stored) {
  const phone = createPhone({ storage: storageOf(stored) });
  phone.disk.fails = (call, read) => call === 'getItem' && read === key && phone.disk.entries.has(key);
  await phone.launch();
  return phone;
}

describe('what has not been read', () => {
  test('accepts no change, and is whole after "Try again"', async () => {
    const phone = await launchWithout(KEY.templates, { templates: [HILL] });
    expect(templates(phone).put({ ...HILL, id: 'other' })).toBe(false);
    Object.assign(phone.disk, { fails: () => false, delayMs: () => 300, reads: [] });
    await phone.step(appData(phone).retryAppData);
    await phone.step(appData(phone).retryAppData);
    await phone.wait(MINUTE);
    expect(templates(phone).getState().items).toEqual([HILL]);
    expect(phone.disk.reads.filter(({ key }) => key === KEY.templates)).toHaveLength(1);
  });

  test('earns nothing: the default goal does not stand in for an unread one', async () => {
    const phone = await launchWithout(KEY.profile, {
      profile: { weeklyGoal: 6 },
      sessions: trainedOn(-2, -1, 0),
    });
    expect(phone.progress('useAchievements').map(({ id }) => id)).not.toContain('first-week');
    expect(phone.out.widget).toBeNull();
  });

  test('keeps the goal from changing when it is the past goals', async () => {
    const phone = await launchWithout(KEY.pastGoals, { pastGoals: [{ before: '2026-12-28', goal: 2 }] });
    await phone.changeProfile({ weeklyGoal: 6 });
    expect(phone.profile().weeklyGoal).toBe(3);
  });

  test('can be erased on its own, and then takes changes again', async () => {
    const phone = await launchWithout(KEY.templates, { templates: [HILL], sessions: trainedOn(0) });
    await phone.step(appData(phone).eraseUnreadableData);
    expect([phone.health().unreadable, templates(phone).put(HILL), phone.storedSessions().length]).toEqual([
      [],
      true,
      1,
    ]);
  });

  test('is given up on after 5 s, so that a hung read cannot keep the app from opening', async () => {
    const phone = createPhone();
    phone.disk.delayMs = (_, key) => (key === KEY.templates ? Infinity : 0);
    expect([await phone.launch(), Date.now() - NOON, phone.health().unreadable]).toEqual([
      'ready',
      5000,
      [KEY.templates],
    ]);
  });

  test('because no slice loads its key stops the app from starting', async () => {
    const phone = await launchPhone();
    phone.use('storage/keyRegistry').KEY.forgotten = 'kb1.forgotten';
    await expect(appData(phone).loadAppData()).rejects.toThrow('No slice loads kb1.forgotten');
  });
});

test('a write that finishes does not discard a newer one', async () => {
  const phone = await launchPhone();
  phone.disk.delayMs = () => 100;
  for (const kbWeightKg of [16, 20]) await phone.changeProfile({ kbWeightKg });
  await phone.wait(SECOND);
  await phone.relaunch();
  expect(phone.profile().kbWeightKg).toBe(20);
});

describe.each([
  ['the history', (key) => key.includes('sessions')],
  ['the run', (key) => key.includes('run')],
  ['the month and the run', (key) => [KEY.run, 'kb1.sessions.2027-01'].includes(key)],
])('when writes of %s', (_, isTroubled) => {
  const troubles = (call, key) => call === 'setItem' && isTroubled(key);

  test.each([
    ['fail', { fails: troubles }],
    ['hang', { delayMs: (...call) => (troubles(...call) ? Infinity : 0) }],
  ])('%s, Results shows at once and two workouts survive a kill', async (__, trouble) => {
    const phone = await launchPhone();
    Object.assign(phone.disk, trouble);
    for (const workSec of [20, 30]) {
      await phone.start(timerPlan(workSec, 0, 1));
      await phone.wait((5 + workSec) * SECOND);
      expect(phone.use('features/sessions/services/openResults').useOpenResults.getState().sessionId).toBe(
        phone.sessions().at(-1).id,
      );
    }
    phone.kill();
    Object.assign(phone.disk, { fails: () => false, delayMs: () => 0 });
    await phone.launch();
    expect(phone.sessions()).toMatchObject([20, 30].map((activeSec) => ({ activeSec, status: 'completed' })));
    expect([...phone.disk.entries.keys()].filter((key) => key.startsWith(KEY.run))).toEqual([]);
  });
});

test.each([...Array(Number(process.env.PROPERTY_RUNS ?? 12)).keys()])(
  'slow, failed and hung calls, with edits, retries and kills, lose nothing that was stored (seed %d)',
  async (seed) => {
    const random = seededRandom(SEED + seed);
    const storage = storageOf({
      sessions: trainedOn(-70, -40, -9, -1),
      templates: [HILL],
      profile: { weeklyGoal: 2, level: 'advanced' },
    });
    const phone = createPhone({ storage });
    const { disk } = phone;
    disk.fails = () => random.chance(0.15);
    disk.delayMs = () => (random.chance(0.03) ? Infinity : random.pick([0, 0, 20, 300, 7000]));

    const everStored = new Set();
    function storedNow() {
      const ids = [...disk.entries].flatMap(([key, text]) =>
        /sessions|templates|run(\.|$)/.test(key)
          ? text.split('\n').map((line) => JSON.parse(line).id ?? JSON.parse(line).sessionId)
          : [],
      );
      return new Set(ids);
    }

    async function train() {
      if (!phone.run()) return phone.start(random.pick(['starter', timerPlan(5, 0, 1)]));
      return phone.tap(random.pick(['finishSet', 'end']));
    }

    const moves = [
      train,
      train,
      train,
      () => phone.step(() => templates(phone).put({ ...HILL, id: `t${random.between(0, 1e9)}` })),
      () => phone.changeProfile({ kbWeightKg: random.between(4, 48) }),
      () => phone.step(appData(phone).retryAppData),
      () => phone.relaunch(),
    ];
    await phone.launch();
    for (let step = 0; step < 40; step += 1) {
      storedNow().forEach((id) => everStored.add(id));
      await random.pick(moves)();
      await phone.wait(random.pick([0, 100, 12 * SECOND]));
      expect([...everStored].filter((id) => !storedNow().has(id))).toEqual([]);
    }

    Object.assign(disk, { fails: () => false, delayMs: () => 0 });
    await phone.relaunch();
    await phone.tap('end');
    await readWholeHistory(phone);
    const opened = [...phone.sessions(), ...templates(phone).getState().items].map(({ id }) => id);
    expect(opened.sort()).toEqual([...new Set([...everStored, ...storedNow()])].sort());
    expect(phone.profile()).toMatchObject({ weeklyGoal: 2, level: 'advanced' });
  },
);

test('a month of 1000-set sessions stays under what Android can read in one value', async () => {
  const phone = await launchPhone();
  const sets = Array(1000).fill({ exerciseId: null, name: '💪'.repeat(30), reps: 200, durationSec: 600 });
  for (let hour = 0; hour < 25; hour += 1) {
    phone
      .use('features/sessions/services/sessionStore')
      .addSession(
        withSections(workoutSession('starter', NOON - hour * HOUR), [
          { type: 'circuit', activeSec: 0, sets },
        ]),
      );
  }
  await phone.wait(0);
  await phone.relaunch();
  expect([phone.sessions().length, phone.health().unreadable]).toEqual([25, []]);
});
