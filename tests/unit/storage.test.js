import { sessionOfRun } from '@/features/sessions/utils/sessionOfRun';
import { FORMAT_MARKER, isExpendable, KEY } from '@/storage/keyRegistry';
import FORMAT_1_RUNS from '../fixtures/format-1-runs.json';
import FORMAT_1 from '../fixtures/format-1.json';
import { generateHistory, sessionsIn, storageOf } from '../support/history';
import { createPhone, launchPhone } from '../support/phone';
import { readWholeHistory, recordsOn } from '../support/progress';
import { HOUR, MINUTE, NOON, playOut, timerPlan } from '../support/runs';

// The sample was stored at this moment, in a paused rest.
const SAMPLE = { storage: FORMAT_1, now: Date.parse('2027-01-06T12:10:00Z') };
const THIS_MONTH = 'kb1.sessions.2027-01';
const DERIVED = [FORMAT_MARKER.key, KEY.tally, KEY.records, KEY.achievements, KEY.challenges];

const idsOf = (sessions) => sessions.map(({ id }) => id).sort();
// An AMRAP has no attempt to keep, so its line among the challenges is no longer written.
const linesOf = (key) =>
  FORMAT_1[key]
    .split('\n')
    .map((line) => JSON.parse(line))
    .filter(({ workoutId }) => key !== KEY.challenges || workoutId !== 'cindy');
const without = (entries, keys) =>
  Object.fromEntries(Object.entries(entries).filter(([key]) => !keys.includes(key)));
const appData = (phone) => phone.use('features/appData/services/appData');

async function finishAWorkout(phone) {
  if (phone.run()) await phone.tap('end');
  await phone.start(timerPlan(5, 0, 1));
  await phone.wait(MINUTE);
}

test('the sample of format 1 opens whole, and opening it changes nothing', async () => {
  const phone = await launchPhone(SAMPLE);
  const state = (path, store) => phone.use(`features/${path}`)[store].getState();
  const unpacked = (record) => ({
    ...record,
    sets: record.sets.map(([exerciseId, reps, durationSec]) => ({ exerciseId, reps, durationSec })),
  });

  // An AMRAP's sets are worked out from its score.
  expect(phone.sessions()).toMatchObject(
    sessionsIn(FORMAT_1).map((session) =>
      session.rounds
        ? without(session, ['sets', 'rounds', 'extraReps', 'splitsMs'])
        : without(unpacked(session), ['reachedTarget']),
    ),
  );
  expect(
    phone
      .sessions()
      .map(({ sections }) => sections[0].type)
      .join(' '),
  ).toBe('circuit emom cumulative amrap interval interval cumulative circuit interval');
  expect({
    profile: [without(phone.profile(), ['liveCues'])],
    pastGoals: state('profile/services/profileStore', 'usePastGoals').items,
    repFactors: state('programme/services/repFactorStore', 'useRepFactors').items,
    templates: state('programme/services/templateStore', 'useTemplates').items.map(
      ({ id, name, sections: [{ rounds, steps }] }) => ({
        id,
        name,
        rounds,
        workSec: steps[0].timeSec,
        restSec: steps[0].restSec,
      }),
    ),
    challenges: phone.progress('useChallengeProgress'),
    records: recordsOn(phone).map((held) => without(held, ['extraReps', 'splitsMs', 'perSide'])),
    achievements: phone.progress('useAchievements'),
    reminder: [state('reminders/services/reminderStore', 'useReminder')],
    cueNotices: [state('player/services/cueNoticeStore', 'useCueNotices')],
    log: phone.problems(),
  }).toEqual(
    Object.fromEntries(
      Object.entries(without(KEY, ['run', 'runSeen']))
        .filter(([, key]) => key in FORMAT_1)
        .map(([name, key]) => [name, linesOf(key)]),
    ),
  );
  expect(phone.run()).toMatchObject(
    without(unpacked(linesOf(KEY.run)[0]), ['plan', 'countedAt', 'uncountedAt']),
  );
  expect(without(phone.disk.copy(), [KEY.runSeen, ...DERIVED])).toEqual(
    without(FORMAT_1, [KEY.runSeen, ...DERIVED]),
  );
});

test.each(Object.entries(FORMAT_1_RUNS))(
  'a run stored by 1.0.0 finishes as it did there: %s',
  async (_, { stored, finished }) => {
    const phone = await launchPhone({
      storage: { ...storageOf(), [KEY.run]: stored },
      now: JSON.parse(stored).seenAt,
    });
    expect([sessionOfRun(playOut(phone.run())), phone.problems()]).toMatchObject([finished, []]);
  },
);

test('a run and sessions outlive their workout and its movements', async () => {
  const retired = JSON.stringify(FORMAT_1).replaceAll('"starter', '"retired').replaceAll('air-squat', 'gone');
  const phone = await launchPhone({ ...SAMPLE, storage: JSON.parse(retired) });
  expect([phone.run().plan.workoutId, phone.sessions()[0].workoutId]).toEqual(['retired', 'retired']);
  expect(phone.sessions()).toHaveLength(9);
});

test.each([
  ['"rating":"easy"', '"rating":null', { workoutId: 'kb-starter', rating: undefined }],
  ['"rounds":4', '"rounds":5e9', { workoutId: 'cindy', totalReps: 97 }],
])('%s stored as %s costs that field, and not its session', async (good, bad, session) => {
  const storage = Object.fromEntries(
    Object.entries(FORMAT_1).map(([key, text]) => [key, text.replace(good, bad)]),
  );
  const phone = await launchPhone({ ...SAMPLE, storage });
  expect(phone.sessions()).toContainEqual(expect.objectContaining(session));
  expect(phone.problems().at(-1).source).toBe('stored field');
});

test.each([
  ['voice', true],
  ['onboarded', true],
  ['kbWeightKg', 12],
])('a damaged %s falls back alone', async (field, value) => {
  const [profile] = linesOf(KEY.profile);
  const phone = await launchPhone({ storage: storageOf({ profile: { ...profile, [field]: null } }) });
  expect(phone.profile()).toMatchObject({ ...profile, [field]: value });
});

test('forty damaged lines are one entry in the log, however often the app is opened', async () => {
  const phone = await launchPhone({
    storage: { ...storageOf(), [KEY.templates]: [...Array(40).keys()].join('\n') },
  });
  await phone.relaunch(HOUR);
  expect(phone.problems()).toEqual([
    { at: NOON, source: KEY.templates, detail: '40 damaged. Not a record: 0' },
  ]);
});

test('data from a newer format is left untouched', async () => {
  const storage = { ...FORMAT_1, 'kb3.format': 'anything' };
  const phone = createPhone({ storage });
  expect(await phone.launch()).toBe('newerData');
  await phone.lockFor(HOUR);
  expect([phone.disk.writes, phone.disk.copy()]).toEqual([[], storage]);
});

test('one damaged record among 50 costs that one only, and is logged once', async () => {
  const sessions = generateHistory(50, 3, NOON);
  const storage = storageOf({ sessions });
  const lines = storage[THIS_MONTH].split('\n');
  const damagedId = JSON.parse(lines[1]).id;
  const phone = await launchPhone({
    storage: { ...storage, [THIS_MONTH]: lines.with(1, lines[1].slice(0, 40)).join('\n') },
  });
  await phone.relaunch();
  await readWholeHistory(phone);
  expect(idsOf(phone.sessions())).toEqual(idsOf(sessions).filter((id) => id !== damagedId));
  expect(phone.problems()).toMatchObject([
    { source: THIS_MONTH, detail: expect.stringContaining(damagedId) },
  ]);
  await finishAWorkout(phone);
  expect(phone.storedSessions()).toHaveLength(50);
});

describe.each(Object.keys(without(FORMAT_1, [KEY.records])))('%s', (key) => {
  const [first, ...rest] = FORMAT_1[key].split('\n');
  const sessionsLost = key.includes('sessions') ? 1 : 0;
  const firstField = Object.keys(JSON.parse(first))[0];
  const damages = [
    ['cut short', first.slice(0, -7)],
    ['of the wrong type', '[1,"two"]'],
    ['with a field of the wrong type', JSON.stringify({ ...JSON.parse(first), [firstField]: {} })],
    ['null', 'null'],
  ].filter(([, line]) => line !== first);

  test.each(damages)('with its first record %s loses only that', async (_, line) => {
    const phone = await launchPhone({
      ...SAMPLE,
      storage: { ...FORMAT_1, [key]: [line, ...rest].join('\n') },
    });
    const mayChange = [key, KEY.log, KEY.runSeen, ...DERIVED];
    expect(without(phone.disk.copy(), mayChange)).toEqual(without(FORMAT_1, mayChange));
    const kept = phone.disk.copy()[key].split('\n');
    expect(kept).toEqual(
      expect.arrayContaining(
        linesOf(key)
          .slice(1)
          .map((record) => JSON.stringify(record)),
      ),
    );
    expect(phone.sessions()).toHaveLength(sessionsIn(FORMAT_1).length - sessionsLost);
    expect([key, 'stored field']).toContain(phone.problems().at(-1).source);
  });
});

describe.each(Object.keys(FORMAT_1).filter((key) => !isExpendable(key)))('%s', (key) => {
  test('is never written over while it cannot be read, and nothing is lost once it can', async () => {
    const phone = createPhone(SAMPLE);
    phone.disk.fails = (call, read) => call === 'getItem' && read === key;
    await phone.launch();
    expect(phone.health().unreadable).toEqual([key]);
    await finishAWorkout(phone);
    await phone.changeProfile({ kbWeightKg: 20 });
    expect(phone.disk.copy()[key]).toBe(FORMAT_1[key]);

    phone.disk.fails = () => false;
    await phone.step(appData(phone).retryAppData);
    if (phone.run()) await phone.tap('end');
    await phone.relaunch();
    expect(phone.health()).toEqual({ unreadable: [], unsaved: [] });
    await readWholeHistory(phone);
    expect(phone.sessions()).toHaveLength(sessionsIn(FORMAT_1).length + 2);
    expect(phone.profile()).toMatchObject({
      ...linesOf(KEY.profile)[0],
      kbWeightKg: key === KEY.profile ? 12.5 : 20,
    });
    expect(phone.progress('useAchievements')).toEqual(expect.arrayContaining(linesOf(KEY.achievements)));
    expect(phone.progress('useChallengeProgress')).toEqual(linesOf(KEY.challenges));
  });
});

test('when the keys cannot be listed, a new session goes beside the history and records stand', async () => {
  const phone = createPhone(SAMPLE);
  phone.disk.fails = (call) => call === 'getAllKeys';
  await phone.launch();
  await finishAWorkout(phone);
  expect(phone.disk.copy()[KEY.records]).toBe(FORMAT_1[KEY.records]);
  phone.disk.fails = () => false;
  await phone.relaunch();
  await readWholeHistory(phone);
  expect(phone.sessions()).toHaveLength(sessionsIn(FORMAT_1).length + 2);
});

test('on a full disk the app runs on and says so, and saves everything once there is room', async () => {
  const phone = await launchPhone(SAMPLE);
  phone.disk.fails = (call) => call === 'setItem';
  await finishAWorkout(phone);
  await finishAWorkout(phone);
  expect(phone.health().unsaved).toContain(THIS_MONTH);
  expect(phone.problems().filter(({ source }) => source === THIS_MONTH)).toHaveLength(1);
  expect(phone.disk.copy()[KEY.run]).toBe(FORMAT_1[KEY.run]);
  phone.disk.fails = () => false;
  await phone.wait(MINUTE);
  expect(phone.health().unsaved).toEqual([]);
  expect(phone.storedSessions()).toHaveLength(sessionsIn(FORMAT_1).length + 3);
});

describe('reset', () => {
  test('clears storage, a running session, pending writes, the shared image, notifications and the widget', async () => {
    const phone = await launchPhone(SAMPLE);
    await phone.tap('resume');
    phone.disk.fails = (call) => call === 'setItem';
    await phone.changeProfile({ kbWeightKg: 20 });
    expect(phone.notifications.pending.size).toBeGreaterThan(3);

    await phone.use('features/results/services/sendImage').sendImage([1]);
    await phone.step(appData(phone).resetAppData);
    expect(phone.out.files.size).toBe(0);
    phone.disk.fails = () => false;
    await phone.wait(HOUR);
    expect([phone.disk.copy(), phone.run(), phone.notifications.pending.size]).toEqual([{}, null, 0]);
    expect([phone.sessions(), phone.progress('useAchievements'), phone.profile().onboarded]).toEqual([
      [],
      [],
      false,
    ]);
    expect(phone.out.widget).toMatchObject({ sessions: 0, goal: 3, streak: 0 });
  });

  test('changes nothing if storage refuses', async () => {
    const phone = await launchPhone(SAMPLE);
    phone.disk.fails = (call) => call === 'multiRemove';
    await expect(appData(phone).resetAppData()).rejects.toThrow('multiRemove failed');
    expect(phone.sessions()).toHaveLength(sessionsIn(FORMAT_1).length);
  });
});

test('a run that becomes readable during another is saved as unfinished', async () => {
  const phone = createPhone(SAMPLE);
  phone.disk.fails = (call, key) => call === 'getItem' && key === KEY.run;
  await phone.launch();
  await phone.start('tabata');
  phone.disk.fails = () => false;
  await phone.step(appData(phone).retryAppData);
  await phone.relaunch();
  expect(phone.run().plan.workoutId).toBe('tabata');
  expect(phone.storedSessions().at(-1)).toMatchObject({
    workoutId: 'starter',
    status: 'abandoned',
    totalReps: 10,
  });
});
