import { array, assert, boolean, integer, property, record } from 'fast-check';
import { resultCard } from '@/features/results/utils/resultCard';
import { leadSeconds, splitsToBeat } from '@/features/sessions/utils/amrapPace';
import { roundSeconds, splitsFor, withAmrapScore } from '@/features/sessions/utils/amrapScore';
import { createTranslator } from '@/shared/copy/translator';
import { sumOf } from '@/shared/utils/arithmetic';
import { SEED } from '../support/arbitraries';
import { storageOf } from '../support/history';
import { launchPhone } from '../support/phone';
import { phoneScreens } from '../support/phoneScreens';
import { recordsFrom, recordsOn } from '../support/progress';
import { amrapSession, DAY, MINUTE, NOON, SECOND } from '../support/runs';

const open = phoneScreens();

const LENGTH_MS = 12 * MINUTE;

const scoreOf = (session) => session.sections[0].score;

const lengthsOf = (tapsSec) => tapsSec.map((second, index) => (second - (tapsSec[index - 1] ?? 0)) * SECOND);

const scored = (id, tapsSec, rounds, extraReps = 0, daysAgo = 1) =>
  withAmrapScore(amrapSession(id, lengthsOf(tapsSec), { now: NOON - daysAgo * DAY }), { rounds, extraReps });

/** The gap at each round of the next attempt, whose rounds all take `roundSec`. */
async function gapsAfter(sessions, roundSec) {
  const phone = await launchPhone({ storage: storageOf({ sessions }) });
  await phone.start('kb-amrap');
  await phone.wait(5 * SECOND);
  const gaps = [];
  for (let round = 1; round * roundSec * SECOND < LENGTH_MS; round += 1) {
    await phone.tap('countRound', roundSec * SECOND);
    const { splitsMs, plan } = phone.run();
    gaps.push(leadSeconds(splitsMs, splitsMs.at(-1), plan.sections[0].recordSplitsMs));
  }
  return gaps;
}

describe('the pace after a correction', () => {
  test('keeps the real splits, and estimates only an added round', async () => {
    const session = scored('kb-amrap', [60, 130, 210, 300, 400, 500, 610], 8);
    expect(await gapsAfter([session], 75)).toEqual([-15, -20, -15, 0, 25, 50, 85, 120, Infinity]);
  });

  test('loses a stray tap, not the last round', async () => {
    const session = scored('kb-amrap', [88, 89, 176, 264, 352, 440, 528, 616, 704], 8);
    expect(roundSeconds(scoreOf(session).splitsMs)).toEqual(Array(8).fill(88));
    expect(await gapsAfter([session], 85)).toEqual([3, 6, 9, 12, 15, 18, 21, 24]);
  });

  test('does not get a slip back from − and then +', async () => {
    const corrected = withAmrapScore(scored('kb-amrap', [80, 160, 164, 240, 320], 4), {
      rounds: 5,
      extraReps: 0,
    });
    expect((await gapsAfter([corrected], 78)).slice(0, 4)).toEqual([2, 4, 6, 8]);
  });

  test('halves the round in which a tap was missed, and shares the end among further ones', () => {
    const addOne = (session) => withAmrapScore(session, { rounds: scoreOf(session).rounds + 1 });
    const session = addOne(addOne(scored('kb-amrap', [80, 160, 320, 400], 5)));
    expect(splitsToBeat(scoreOf(session), LENGTH_MS).map((ms) => ms / SECOND)).toEqual([
      80, 160, 240, 320, 400, 560, 720,
    ]);
  });

  test('is against the attempt with more part reps, which holds the record', async () => {
    const sessions = [scored('kb-amrap', [300, 600], 2, 3, 2), scored('kb-amrap', [200, 400], 2, 20)];
    expect(await gapsAfter(sessions, 250)).toEqual([-50, -100]);
    expect(recordsFrom(sessions)).toMatchObject([{ value: 2, sessionId: sessions[1].id }]);
  });

  test('never has the wrong sign at a round that was really tapped', () => {
    const anyRound = record({
      seconds: integer({ min: 10, max: 70 }),
      strayTap: boolean(),
      nextSeconds: integer({ min: 10, max: 70 }),
    });
    const sums = (seconds) =>
      seconds.map((_, index) => sumOf(seconds.slice(0, index + 1), (value) => value * SECOND));
    assert(
      property(
        array(anyRound, { minLength: 1, maxLength: 10 }),
        integer({ min: 0, max: 3 }),
        (rounds, added) => {
          const [real, next] = [
            sums(rounds.map(({ seconds }) => seconds)),
            sums(rounds.map(({ nextSeconds }) => nextSeconds)),
          ];
          const splitsMs = real.flatMap((ms, index) =>
            added === 0 && rounds[index].strayTap ? [ms, ms + SECOND] : ms,
          );
          const toBeat = splitsToBeat(
            {
              splitsMs: splitsFor({ splitsMs, rounds: splitsMs.length }, real.length),
              rounds: real.length + added,
            },
            LENGTH_MS,
          );
          expect(next.map((ms, index) => leadSeconds(next.slice(0, index + 1), ms, toBeat))).toEqual(
            next.map((ms, index) => (real[index] - ms) / SECOND),
          );
        },
      ),
      { seed: SEED, numRuns: 300 },
    );
  });
});

test('14 + 20 after 14 + 3 is 17 reps better, on a chart that shows and speaks its values', async () => {
  const phone = await open({
    storage: storageOf({ sessions: [scored('cindy', [60], 14, 3, 2), scored('cindy', [60], 14, 20)] }),
  });
  await phone.press('tab-train', 'workout-cindy');
  expect(phone.screenText()).toContain('14+3\n4 Jan\n14+20\n5 Jan\n17 reps more than the attempt before');
  expect(phone.shows('=5 Jan 2027: 14 rounds + 20')).toBe(true);
});

test('Results does not call an AMRAP with no round complete', async () => {
  const phone = await open();
  await phone.start('kb-amrap');
  await phone.lockFor(13 * MINUTE);
  expect(phone.screenText()).toMatch(
    /WORKOUT OVER[^]*did not complete the challenge[^]*changes no target here/,
  );
});

test('CINDY at 14 + 20 is 75 pull-ups, 150 push-ups and 215 squats', () => {
  expect(scored('cindy', [60], 14, 20).sets.map(({ reps }) => reps)).toEqual([75, 150, 215]);
});

test('typing 11 rounds over 12 does not pass through one round', async () => {
  const phone = await open({
    storage: storageOf({
      sessions: [amrapSession('cindy', [...Array(11).fill(MINUTE), SECOND], { now: NOON - DAY })],
    }),
  });
  await phone.press('tab-history', 'history-row');
  await phone.type('=Rounds', '11');
  expect(roundSeconds(scoreOf(phone.sessions()[0]).splitsMs)).toEqual(Array(11).fill(60));
});

test('14 + 20 after 14 + 3 is celebrated, and is the one best in You and on the image', async () => {
  const phone = await open({
    storage: storageOf({ profile: { liveCues: false }, sessions: [scored('cindy', [60], 14, 3)] }),
  });
  await phone.start('cindy');
  await phone.lockFor(21 * MINUTE);
  await phone.type('=Rounds', '14');
  await phone.type('=Part-round reps', '20');
  expect(phone.screenText()).toContain('New personal record\nCINDY: 14 rounds + 20');
  const [session, records] = [phone.sessions()[1], recordsOn(phone)];
  expect(records).toMatchObject([{ sessionId: session.id }]);
  expect(resultCard(createTranslator('en'), { session, sessions: [], records }).stats[2].value).toBe(
    '14 + 20',
  );
  await phone.press('results-done', 'tab-you');
  expect(phone.screenText()).toContain('CINDY\nMost rounds\n14 rounds + 20');
});
