// Each sample holds what its release stored, and what that release made of it.
import { sessionOfRun } from '@/features/sessions/utils/sessionOfRun';
import HISTORY from '../fixtures/format-1.1-history.json';
import RUNS from '../fixtures/format-1.1-runs.json';
import { launchPhone } from '../support/phone';
import { recordsOn } from '../support/progress';
import { playOut, SECOND, tap } from '../support/runs';

const storedLines = (key) => HISTORY.storage[key].split('\n').map((line) => JSON.parse(line));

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
