// After any use, what the app shows must be what a plain recount of the stored sessions gives.
import { WORKOUT_BY_ID } from '@/features/programme/constants/workouts';
import { currentAttempt } from '@/features/progress/utils/tally';
import { planOfWorkout } from '@/features/run/utils/plans';
import { hasScore, withAmrapScore } from '@/features/sessions/utils/amrapScore';
import { sessionOfRun } from '@/features/sessions/utils/sessionOfRun';
import { withoutSet, withSetAdded, withSetCount, withWeight } from '@/features/sessions/utils/setCorrections';
import { sumOf } from '@/shared/utils/arithmetic';
import { dayOf } from '@/shared/utils/days';
import { SEED } from '../support/arbitraries';
import { storageOf } from '../support/history';
import { launchPhone } from '../support/phone';
import { readWholeHistory, recordsOn } from '../support/progress';
import { begin, DAY, HOUR, playOut, SECOND, workoutPlan } from '../support/runs';
import { seededRandom } from '../support/seededRandom';

const SWINGS = {
  id: 'swings',
  name: 'Swings',
  target: 300,
  sections: [{ type: 'cumulative', steps: [{ exerciseId: 'swing', reps: 10, restSec: 60 }] }],
};

const repsIn = (session) => sumOf(session.sets, ([, reps]) => reps);
const inOrder = (sessions) =>
  sessions.toSorted((a, b) => (a.day + a.endedAt).localeCompare(b.day + b.endedAt));

function recountAttempt(sessions, { id, target }, number) {
  const own = inOrder(sessions).filter(
    (session) => (session.workoutId ?? session.templateId) === id && session.attempt === number,
  );
  const finisher = own.find(
    (session, index) => session.status === 'completed' && sumOf(own.slice(0, index + 1), repsIn) >= target,
  );
  return { number, reps: sumOf(own, repsIn), finisher: finisher?.id };
}

function recountRecords(sessions) {
  const best = {};
  const offer = (key, weights, value, isBetter = (held) => value > (held?.value ?? 0), more) => {
    const id = `${key} ${[...new Set(weights.filter(Boolean))].sort((a, b) => a - b)}`;
    if (isBetter(best[id])) best[id] = { value, ...more };
  };
  for (const session of inOrder(sessions).filter(
    ({ status, enteredAt }) => status === 'completed' && !enteredAt,
  )) {
    const [{ score, noBestTime }] = session.sections;
    const sets = session.sets.filter(([, , , extras]) => !extras?.entered);
    const weights = sets.map(([, , , extras]) => extras?.kg);
    const reps = repsIn({ sets });
    if (score) offer('maxRounds:kb-amrap', weights, score.rounds && score.rounds + score.extraReps / 100);
    else
      for (const [exerciseId, count, , extras] of sets) offer(`maxReps:${exerciseId}`, [extras?.kg], count);
    if (session.workoutId === 'reps-hybrid' && !noBestTime && sets.every(([, count]) => count > 0))
      offer(
        'bestTime:reps-hybrid',
        weights,
        session.activeSec,
        (held) => !held || (session.activeSec < held.value && reps >= held.reps),
        { reps },
      );
  }
  return Object.fromEntries(Object.entries(best).map(([id, { value }]) => [id, value]));
}

function trainee(phone, random) {
  const feature = (path) => phone.use(`features/${path}`);
  const anyKg = () => random.pick([16, 24]);
  const attemptAt = (challenge) =>
    currentAttempt(
      feature('progress/services/tallyStore').currentTally(),
      challenge,
      phone.progress('useChallengeProgress').find(({ workoutId }) => workoutId === challenge.id),
    );
  const correct = (session) =>
    phone.step(() => feature('progress/services/correctSession').correctSession(session));

  return {
    attemptAt,
    correct,
    async play(challenge, counts, leave) {
      await phone.start(
        planOfWorkout(challenge, { restBaseSec: 60, attempt: attemptAt(challenge), bellKg: anyKg() }),
      );
      for (const reps of counts)
        for (const action of ['skipRest', { type: 'finishSet', reps }]) await phone.tap(action);
      await phone.tap(leave);
    },
    async log(challenge, reps, daysAgo) {
      const day = dayOf(Date.now() - daysAgo * DAY);
      await phone.wait(SECOND);
      const logged = await feature('progress/services/historyReading').withHistoryFor(day, () =>
        feature('challenges/services/logSet').logSet(challenge, attemptAt(challenge), reps, day),
      );
      await phone.wait(0);
      return logged;
    },
    train(id) {
      const session = sessionOfRun(
        playOut(
          begin(workoutPlan(id, { bellKg: anyKg() }), { now: Date.now() - HOUR }),
          () => random.between(5, 30) * SECOND,
        ),
      );
      const score = { rounds: random.between(0, 3), extraReps: random.between(0, 5) };
      return phone.step(() =>
        feature('sessions/services/sessionStore').addSession(
          hasScore(session) ? withAmrapScore(session, score) : session,
        ),
      );
    },
    async change() {
      await readWholeHistory(phone);
      const session = phone.sessions().length > 0 && random.pick(phone.sessions());
      if (!session?.sets?.length) return undefined;
      const set = random.between(0, session.sets.length - 1);
      if (random.chance(0.2))
        return phone.step(() => feature('sessions/services/sessionStore').deleteSession(session));
      if (random.chance(0.3)) return correct(withWeight(session, anyKg(), anyKg()));
      if (hasScore(session)) return correct(withAmrapScore(session, { rounds: random.between(0, 4) }));
      return correct(
        random.pick([
          withoutSet(session, set),
          withSetCount(session, set, random.between(1, 200)),
          withSetAdded(session, { ...session.sets[set], reps: 199 }),
        ]),
      );
    },
  };
}

const launch = (challenge) =>
  launchPhone({
    permission: 'denied',
    storage: storageOf({ profile: { liveCues: false }, ownChallenges: [challenge] }),
  });

test('progress, completion and records are those of a recount, after any sets, corrections, undos and restarts', async () => {
  let completions = 0;
  for (let seed = 0; seed < Number(process.env.PROPERTY_RUNS ?? 5); seed += 1) {
    const random = seededRandom(SEED + 7919 * seed);
    const phone = await launch(SWINGS);
    const { attemptAt, play, log, correct, train, change } = trainee(phone, random);
    const numbers = new Map([SWINGS, WORKOUT_BY_ID['pullups-500']].map((challenge) => [challenge, 1]));

    for (let step = 0; step < 60; step += 1) {
      const challenge = random.pick([...numbers.keys()]);
      const anyReps = () => random.between(1, 150);
      function startAgain() {
        phone
          .use('features/progress/services/progressStores')
          .openNextAttempt(challenge, attemptAt(challenge));
        numbers.set(challenge, numbers.get(challenge) + 1);
      }
      const onChallenge = attemptAt(challenge).completion
        ? [startAgain]
        : [
            () => play(challenge, [anyReps(), anyReps()], random.pick(['end', 'finishForToday'])),
            () => log(challenge, anyReps(), random.pick([0, 0, 3, 30])),
            () => log(challenge, anyReps(), 0).then(({ undone }) => correct(undone)),
          ];
      await random.pick([
        ...onChallenge,
        change,
        change,
        () => train(random.pick(['kb-amrap', 'reps-hybrid'])),
        () => phone.relaunch(random.pick([0, DAY, 20 * DAY])),
      ])();
      await phone.wait(SECOND);

      const stored = phone.storedSessions();
      for (const [counted, number] of numbers) {
        const attempt = attemptAt(counted);
        completions += Number(Boolean(attempt.completion));
        expect({ number: attempt.number, reps: attempt.reps, finisher: attempt.completion?.id }).toEqual(
          recountAttempt(stored, counted, number),
        );
      }
      const records = recordsOn(phone).filter(({ key }) => !/bestTime:(swings|pullups)/.test(key));
      expect(
        Object.fromEntries(
          records.map(({ key, weights = [], value, extraReps = 0 }) => [
            `${key} ${weights}`,
            value + extraReps / 100,
          ]),
        ),
      ).toEqual(recountRecords(stored));
    }
  }
  expect(completions).toBeGreaterThan(20);
});

test('10,000 swings over 30 days, by the player, logged sets, past days and corrections, complete once', async () => {
  const challenge = { ...SWINGS, target: 10_000 };
  const phone = await launch(challenge);
  const { attemptAt, play, log, correct } = trainee(phone, seededRandom(SEED));
  for (let day = 1; day < 30; day += 1) {
    await play(challenge, [100, 100], day % 5 === 0 ? 'end' : 'finishForToday');
    await correct(withSetCount(phone.sessions().at(-1), 0, 90));
    await log(challenge, 100, 0);
    await phone.relaunch(DAY);
    await log(challenge, 50, 1);
  }
  expect([attemptAt(challenge).reps, attemptAt(challenge).completion]).toEqual([9860, undefined]);
  await play(challenge, [100, 40], 'tick');
  await phone.relaunch();
  const { cumulative } = phone.use('features/progress/services/tallyStore').currentTally();
  expect([sumOf(phone.storedSessions(), repsIn), cumulative.swings]).toMatchObject([
    10_000,
    { completions: 1, attempts: [{ reps: 10_000, completion: { days: 30 } }] },
  ]);
});
