import { firstRound } from '@/features/engine';
import { KEY } from '@/storage/keyRegistry';
import { storageOf } from '../support/history';
import { launchPhone } from '../support/phone';
import { DAY, NOON, workoutPlan, workoutSession } from '../support/runs';

async function factorAfter(id, ratingsBySession) {
  const sessions = ratingsBySession.map((_, index) => workoutSession(id, NOON - (20 - index) * DAY));
  const phone = await launchPhone();
  for (const [index, ratings] of ratingsBySession.entries()) {
    await phone.step(() => phone.use('features/sessions/services/sessionStore').addSession(sessions[index]));
    for (const rating of ratings) {
      await phone.step(() =>
        phone.use('features/results/services/rateSession').rateSession(sessions[index], rating),
      );
    }
  }
  await phone.relaunch();
  expect(phone.sessions().map(({ rating }) => rating)).toEqual(
    ratingsBySession.map((ratings) => ratings.at(-1)),
  );
  const { repFactorOf, useRepFactors } = phone.use('features/programme/services/repFactorStore');
  return repFactorOf(useRepFactors.getState().items, id);
}

test.each([
  ['rating twice does not compound', [['easy', 'easy']], 1.1],
  ['a changed rating replaces its effect', [['easy'], ['easy', 'hard']], 0.99],
  ['changing to just right takes it back', [['hard', 'right']], 1],
  ['the factor is kept unrounded', [['easy'], ['easy'], ['easy']], 1.331],
  ['it stops at 1.5', Array(6).fill(['easy']), 1.5],
  ['it stops at 0.7', Array(6).fill(['hard']), 0.7],
  ['a change at the limit starts from the limit', [...Array(5).fill(['easy']), ['easy', 'hard']], 1.35],
])('%s', async (_, ratings, factor) => {
  expect(await factorAfter('starter', ratings)).toBeCloseTo(factor, 10);
});

test('a rating leaves an EMOM as it is', async () => {
  expect(await factorAfter('ultra', [['easy']])).toBe(1);
});

test('the factor changes a circuit’s reps, but not its times or a challenge', () => {
  const targets = (id) =>
    firstRound(workoutPlan(id, { repFactor: 1.1 })).map(({ reps, timeSec }) => reps ?? timeSec);
  expect(targets('starter')).toEqual([11, 9, 45, 13, 30, 30]);
  expect(targets('pushups-1000')).toEqual([10]);
});

test('rating an older session leaves the rep factor alone', async () => {
  const sessions = [2, 1].map((days) => workoutSession('starter', NOON - days * DAY));
  const phone = await launchPhone({ storage: storageOf({ sessions }) });
  await phone.step(() => phone.use('features/results/services/rateSession').rateSession(sessions[0], 'easy'));
  expect([phone.storedSessions()[0].rating, phone.disk.entries.has(KEY.repFactors)]).toEqual(['easy', false]);
});
