import { isCompleted } from '@/features/progress/utils/week';
import { sumOf } from '@/shared/utils/arithmetic';
import { dayOf, monthOf } from '@/shared/utils/days';
import { KEY } from '@/storage/keyRegistry';
import { generateHistory, storageOf } from '../support/history';
import { launchPhone } from '../support/phone';
import { readWholeHistory, tallyOn } from '../support/progress';
import { DAY, MINUTE, NOON, timerPlan, workoutSession } from '../support/runs';

const tallyIn = (phone) => phone.use('features/progress/services/tallyStore').currentTally();
const historyReads = ({ disk }) =>
  disk.reads.filter(({ key }) => key.includes('sessions')).map(({ key }) => key.slice(-7));

const histories = {};

async function withHistory(count = 400) {
  histories[count] ??= storageOf({ sessions: generateHistory(count, 4, NOON) });
  return launchPhone({ storage: histories[count] });
}

/** Launches again, and returns what was known and read as the first screen was ready. */
async function reopen(phone, moveMs = 0) {
  let opened;
  phone.kill();
  jest.setSystemTime(Date.now() + moveMs);
  phone.disk.reads.length = 0;
  await phone.launch({
    onOpen: () =>
      (opened = {
        tally: tallyIn(phone),
        months: historyReads(phone),
        bytes: sumOf(phone.disk.reads, ({ bytes }) => bytes),
      }),
  });
  return opened;
}

test('Home needs only the recent months, and no more bytes for ten times the history', async () => {
  const [short, long] = [await reopen(await withHistory(100)), await reopen(await withHistory(1000))];
  expect(long.months).toEqual(['2027-01']);
  expect(long.bytes).toBeLessThan(1.15 * short.bytes);
});

test.each([0, 5, 40, -60])(
  '%d days later, the first screen has the tally of the whole history',
  async (days) => {
    const phone = await withHistory();
    const { tally } = await reopen(phone, days * DAY);
    await readWholeHistory(phone);
    expect(phone.sessions()).toHaveLength(400);
    expect(tally).toEqual(tallyOn(phone.sessions(), dayOf(Date.now())));
  },
);

test('deleting an old session is in the tally that the next launch opens with', async () => {
  const phone = await withHistory();
  const { count } = tallyIn(phone);
  await phone.step(() =>
    phone.use('features/sessions/services/sessionStore').deleteSession(phone.sessions().find(isCompleted)),
  );
  expect((await reopen(phone)).tally.count).toBe(count - 1);
});

test('a run in progress opens before any history is read', async () => {
  const phone = await withHistory();
  await phone.start('tabata');
  expect([(await reopen(phone)).months, phone.run().plan.workoutId]).toEqual([[], 'tabata']);
});

test('finishing a session tallies its own month only', async () => {
  const phone = await withHistory();
  const touched = new Set();
  for (const session of phone.sessions()) {
    const { status, day } = session;
    Object.defineProperty(session, 'status', { get: () => touched.add(monthOf(day)) && status });
  }
  await phone.start(timerPlan(5, 0, 1));
  await phone.wait(MINUTE);
  expect([...touched]).toEqual(['2027-01']);
});

test('there is no tally while a month since the stored one cannot be read', async () => {
  const phone = await withHistory();
  phone.disk.fails = (_, key) => key.endsWith('2027-01');
  expect((await reopen(phone)).tally).toBeNull();
});

describe('the stored tally', () => {
  async function countAfter(change) {
    const phone = await withHistory(100);
    const stored = JSON.parse(phone.disk.entries.get(KEY.tally));
    const planted = { ...stored, tally: { ...stored.tally, count: 5000 } };
    phone.disk.entries.set(KEY.tally, JSON.stringify({ ...planted, ...change(stored, phone.disk) }));
    return (await reopen(phone)).tally.count;
  }

  test('is what the first screen opens with', async () => {
    expect(await countAfter(() => ({}))).toBeGreaterThan(5000);
  });

  test.each([
    ['other rules made it', ({ version }) => ({ version: version - 1 })],
    ['a month that it covers has gone', (_, disk) => void disk.entries.delete('kb1.sessions.2026-10')],
  ])('is not used if %s', async (_, change) => {
    expect(await countAfter(change)).toBeLessThanOrEqual(100);
  });
});

test('a remembered tally is worked out again for another goal, and for another date', async () => {
  const sessions = [-2, -1, 3].map((day) => workoutSession('starter', NOON + day * DAY));
  const phone = await launchPhone({ storage: storageOf({ sessions }) });
  expect(tallyIn(phone).streak).toMatchObject({ days: 2, metWeeks: 0 });
  await phone.changeProfile({ weeklyGoal: 2 });
  expect(tallyIn(phone).streak.metWeeks).toBe(1);
  await phone.moveClock(3 * DAY);
  expect(tallyIn(phone).streak.days).toBe(3);
});

describe('after the first screen', () => {
  const OLD_MONTH = 'kb1.sessions.2026-10';

  test('the earlier months’ sessions stay unread, and the stored tally moves on with the months', async () => {
    const phone = await withHistory(100);
    await phone.relaunch(40 * DAY);
    await phone.start(timerPlan(5, 0, 1));
    await phone.wait(MINUTE);
    const { months, tally } = await reopen(phone);
    expect([months, phone.sessions().length]).toEqual([['2027-02'], 1]);
    await readWholeHistory(phone);
    expect(tally).toEqual(tallyOn(phone.sessions(), dayOf(Date.now())));
  });

  test.each([
    [
      'the latest month’s only session is deleted',
      (phone) =>
        phone.step(() =>
          phone.use('features/sessions/services/sessionStore').deleteSession(phone.sessions()[0]),
        ),
    ],
    [
      'the clock is set back by months',
      (phone) =>
        phone
          .lock()
          .then(() => phone.moveClock(-70 * DAY))
          .then(phone.unlock),
    ],
  ])('there is still a tally when %s', async (_, change) => {
    const sessions = [-80, -40, 0].map((day) => workoutSession('starter', NOON + day * DAY - 60 * MINUTE));
    const phone = await launchPhone({ storage: storageOf({ sessions }) });
    await phone.relaunch();
    await change(phone);
    await phone.wait(MINUTE);
    expect(tallyIn(phone)).toEqual(tallyOn(phone.sessions(), dayOf(Date.now())));
  });

  test('the stored tally is given up if one of its months cannot be read', async () => {
    const phone = await withHistory(100);
    phone.disk.fails = (_, key) => key === OLD_MONTH;
    await phone.relaunch();
    expect([tallyIn(phone), phone.health().unreadable]).toEqual([null, [OLD_MONTH]]);
  });

  test('it is worked out again if one of its months has been damaged', async () => {
    const phone = await withHistory(100);
    phone.disk.entries.set(OLD_MONTH, phone.disk.entries.get(OLD_MONTH).slice(0, 900));
    await phone.relaunch();
    expect(phone.sessions().length).toBeGreaterThan(60);
    expect(tallyIn(phone).count).toBe(phone.sessions().filter(isCompleted).length);
  });
});

test.each([1, 2, 3])(
  'a kill after write %d of a change to an old month leaves no stale tally',
  async (writes) => {
    const phone = await withHistory(100);
    phone.disk.writesLeft = writes;
    await phone.step(() =>
      phone
        .use('features/sessions/services/sessionStore')
        .updateSession({ ...phone.sessions().find(isCompleted), status: 'abandoned' }),
    );
    const { tally } = await reopen(phone);
    expect(tally.count).toBe(phone.storedSessions().filter(isCompleted).length);
  },
);
