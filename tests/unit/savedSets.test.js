import { sessionOfRun } from '@/features/sessions/utils/sessionOfRun';
import { withSetCount } from '@/features/sessions/utils/setCorrections';
import { recordsFrom } from '../support/progress';
import { begin, challengeSession, tap, workoutPlan } from '../support/runs';

const withCount = (run, reps) => tap(tap(run, 'skipRest'), { type: 'finishSet', reps });
const hybridOf = (counts) => sessionOfRun(counts.reduce(withCount, begin(workoutPlan('reps-hybrid'))));
const hasBestTime = (session) => recordsFrom([session]).some(({ key }) => key.startsWith('bestTime'));

test.each([
  [0, 'completed', true],
  [1, 'completed', false],
  [16, 'abandoned', false],
])('a circuit with %d of 16 sets logged at 0 is %s, and a best time is %s', (zeros, status, isBest) => {
  const session = hybridOf([...Array(16).keys()].map((set) => (set < zeros ? 0 : 10)));
  expect([session.status, hasBestTime(session)]).toEqual([status, isBest]);
});

test('no correction completes a session that was ended', () => {
  const ended = sessionOfRun(
    tap(
      Array(15)
        .fill(10)
        .reduce(withCount, begin(workoutPlan('reps-hybrid'))),
      'end',
    ),
  );
  const left = challengeSession('pullups-500', [10], { leave: 'end' });
  expect([ended, left].map((session) => withSetCount(session, 0, 12).status)).toEqual([
    'abandoned',
    'abandoned',
  ]);
});
