// Each sample holds what its release stored, and what that release made of it.
import { describeTimer } from '@/features/editor/utils/planWording';
import { currentSection } from '@/features/engine';
import { planOfWorkout } from '@/features/run/utils/plans';
import { packSets } from '@/features/sessions/services/setsSchema';
import { sessionOfRun } from '@/features/sessions/utils/sessionOfRun';
import { weightsOf } from '@/features/sessions/utils/weights';
import { createTranslator } from '@/shared/copy/translator';
import { FORMAT_MARKER } from '@/storage/keyRegistry';
import HISTORY from '../fixtures/format-1.1-history.json';
import RUNS from '../fixtures/format-1.1-runs.json';
import SAMPLE from '../fixtures/format-1.1.json';
import FIRST_SAMPLE from '../fixtures/format-1.json';
import SECTIONS_SAMPLE from '../fixtures/format-2.json';
import { sessionsIn } from '../support/history';
import { createPhone, launchPhone } from '../support/phone';
import { readWholeHistory, recordsOn } from '../support/progress';
import { playOut, SECOND, tap } from '../support/runs';

const storedLines = (key, storage = HISTORY.storage) =>
  storage[key].split('\n').map((line) => JSON.parse(line));

test.each(Object.entries(RUNS))(
  'a run stored by 1.1.0 keeps its deadline and finishes as it did there: %s',
  async (_, { now, storage, secondsLeft, finished, finishedSets }) => {
    const phone = await launchPhone({ storage, now });
    expect([phone.secondsLeft(), phone.problems()]).toEqual([secondsLeft, []]);
    const session = sessionOfRun(playOut(tap({ ...phone.run(), seenAt: now }, 'resume', 0)));
    expect(session).toMatchObject(finished);
    expect(
      session.sets
        .map((set) => `${set.name ?? set.exerciseId ?? 'work'} ${set.reps} ${set.durationSec}`)
        .join(', '),
    ).toBe(finishedSets);
  },
);

test('the history of 1.1.0 has the same ring, streak, records, achievements and challenges', async () => {
  const phone = await launchPhone(HISTORY);
  await phone.wait(SECOND);
  expect([phone.sessions().length, phone.problems()]).toEqual([20, []]);
  expect(phone.out.widget).toMatchObject({ sessions: HISTORY.ring, streak: HISTORY.streak });
  expect(recordsOn(phone)).toEqual(
    expect.arrayContaining(storedLines('kb1.records').map((held) => expect.objectContaining(held))),
  );
  expect(phone.progress('useAchievements')).toEqual(storedLines('kb1.achievements'));
  expect(phone.progress('useChallengeProgress').slice(0, 2)).toEqual(
    storedLines('kb1.challenges').slice(0, 2),
  );
});

describe.each([
  ['its sample', { storage: SAMPLE, now: storedLines('kb1.run', SAMPLE)[0].seenAt }],
  ['its history', HISTORY],
])('of 1.1.0, %s', (_, sample) => {
  test('keeps every fact of its sessions', async () => {
    const phone = await launchPhone(sample);
    for (const stored of sessionsIn(sample.storage)) {
      const {
        type,
        sets,
        bellKg,
        roundSizes,
        reachedTarget,
        movements,
        splitsMs,
        rounds,
        extraReps,
        ...same
      } = stored;
      const session = phone.sessions().find(({ id }) => id === stored.id);
      expect(session).toMatchObject(same);
      expect([weightsOf(session.sets)[0], session.sections[0].roundSizes]).toEqual([bellKg, roundSizes]);
      if (movements) expect(session.sections[0].score).toMatchObject({ rounds, extraReps });
      else
        expect(session.sets).toMatchObject(
          sets.map(([exerciseId, reps, durationSec, extras]) => ({
            exerciseId,
            reps,
            durationSec,
            ...extras,
          })),
        );
    }
    expect([phone.progress('useAchievements'), phone.problems()]).toEqual([
      storedLines('kb1.achievements', sample.storage),
      [],
    ]);
  });
});

test('the own workouts of 1.1.0 take the time and the reps that they did there', async () => {
  const phone = await launchPhone(HISTORY);
  const { t } = createTranslator('en');
  expect(
    phone
      .use('features/programme/services/templateStore')
      .useTemplates.getState()
      .items.map((workout) => `${workout.name}: ${describeTimer(t, planOfWorkout(workout))}`),
  ).toEqual([
    'Hill: 30/15 s × 3 · 2:00',
    'Mine: Circuit · ~10:52 · 114 reps',
    'Tabata: Circuit · 1:30',
    'Every 90: EMOM · 7:30 · 18 reps',
    'Too few: EMOM · 2:00 · 20 reps',
    'Five: AMRAP · 5:00',
  ]);
});

test('the paused AMRAP of 1.1.0 keeps its rounds, its pace and its bell', async () => {
  const phone = await launchPhone({ storage: SAMPLE, now: storedLines('kb1.run', SAMPLE)[0].seenAt });
  expect([phone.secondsLeft(), phone.run().splitsMs, currentSection(phone.run())]).toMatchObject([
    134,
    [45_000],
    {
      recordSplitsMs: [55_000],
      steps: [
        { reps: 3, perSide: true, kg: 16 },
        { name: 'Skip rope', timeSec: 20 },
      ],
    },
  ]);
});

test('a kill at any write after the update loses nothing, and format 2 is never stored unmarked', async () => {
  for (let writes = 0, wasCut = true; wasCut; writes += 1) {
    const phone = createPhone({ storage: FIRST_SAMPLE, now: Date.parse('2027-01-06T12:10:00Z') });
    phone.disk.writesLeft = writes;
    await phone.launch();
    await phone.tap('end');
    wasCut = phone.disk.writesLeft === 0;
    expect(phone.disk.entries.has(FORMAT_MARKER.key)).toBe(phone.disk.writes.some(({ bytes }) => bytes > 0));
    await phone.relaunch();
    await phone.tap('end');
    expect([phone.storedSessions().length, phone.problems()]).toEqual([
      10,
      storedLines('kb1.log', FIRST_SAMPLE),
    ]);
  }
});

test('the sample of 1.2.0 keeps its sessions and records, and its run goes on with its time in doubt', async () => {
  const { storage } = SECTIONS_SAMPLE;
  const phone = await launchPhone(SECTIONS_SAMPLE);
  await readWholeHistory(phone);
  expect(phone.sessions().map(packSets)).toEqual(expect.arrayContaining(sessionsIn(storage)));
  expect([recordsOn(phone), phone.problems()]).toEqual([storedLines('kb1.records', storage), []]);
  expect(phone.run()).toMatchObject({ reps: 15, doubts: [{ kind: 'closed' }] });
  const { sections } = sessionOfRun(tap({ ...phone.run(), seenAt: Date.now() }, 'finishSection', 0));
  expect(sections.map(({ activeSec }) => activeSec)).toEqual([104, 70, 120, 226]);
});
