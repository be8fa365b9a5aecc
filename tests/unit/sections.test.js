import { secondsLeft } from '@/features/engine';
import { WORKOUT_BY_ID } from '@/features/programme/constants/workouts';
import { sessionOfRun } from '@/features/sessions/utils/sessionOfRun';
import { SEED } from '../support/arbitraries';
import { storageOf } from '../support/history';
import { launchPhone } from '../support/phone';
import { begin, MINUTE, NOON, ownPlan, SECOND, tap, wait } from '../support/runs';
import { seededRandom } from '../support/seededRandom';

const wholeDay = (restAfterSec) =>
  ownPlan(
    ...['warm-up', 'ultra', 'kb-amrap'].map((id) => ({ ...WORKOUT_BY_ID[id].sections[0], restAfterSec })),
  );

test('a warm-up, ULTRA and KB AMRAP run back to back in 62:00, through locks and restarts', async () => {
  const random = seededRandom(SEED);
  const phone = await launchPhone({ storage: storageOf({ profile: { liveCues: false } }) });
  await phone.start(wholeDay(0));
  let rounds = 0;
  while (phone.run()) {
    await phone.tap('countRound');
    rounds = phone.run()?.splitsMs.length ?? rounds;
    await (random.chance(0.3)
      ? phone.relaunch(random.between(0, 100_000))
      : phone.lockFor(random.between(0, 5 * MINUTE)));
  }
  expect(rounds).toBeGreaterThan(1);
  expect(phone.storedSessions()).toMatchObject([
    {
      status: 'completed',
      activeSec: 62 * 60,
      endedAt: new Date(NOON + 62 * MINUTE + 5 * SECOND).toISOString(),
      totalReps: 450 + 24 * rounds,
      sections: [
        { setCount: 10, activeSec: 300 },
        { setCount: 45, activeSec: 2700 },
        { activeSec: 720, score: { rounds } },
      ],
    },
  ]);
  expect(phone.progress('useAchievements').map(({ id }) => id)).toEqual(['first-session']);
});

test('a rest between sections has the rest controls, and is the session’s time but no section’s', () => {
  const resting = wait(begin(wholeDay(60)), 305 * SECOND);
  const bent = tap(tap(resting, 'extendRest', 0), { type: 'scaleRest', restScale: 0.5 }, 0);
  expect([resting, bent].map((run) => secondsLeft(run, run.seenAt))).toEqual([60, 45]);
  const session = sessionOfRun(tap(tap(bent, 'skipRest', 10 * SECOND), 'end', 90 * SECOND));
  expect([session.activeSec, session.sections.map(({ activeSec }) => activeSec)]).toEqual([400, [300, 90]]);
});
