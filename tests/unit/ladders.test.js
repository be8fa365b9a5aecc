import { array, assert, integer, property } from 'fast-check';
import { readField } from '@/features/editor/utils/fields';
import { problemOfWorkout } from '@/features/editor/utils/workoutProblems';
import { repsText } from '@/features/programme/utils/stepWording';
import { createTranslator } from '@/shared/copy/translator';
import { SEED } from '../support/arbitraries';
import { ownWorkout } from '../support/runs';

const { t } = createTranslator('en');

const read = (field, text) => {
  const { value, problem } = readField(field, text);
  return problem ? t(problem.key, problem.values) : value;
};

test.each([
  ['10', 10],
  ['5-5', 5],
  ['21-15-9', [21, 15, 9]],
  ['21 – 15 – 9', [21, 15, 9]],
  ...['1, 2, 3', '1,2,3', ' 1 2  3 ', '1-3', '１-３', '1/2/3'].map((text) => [text, [1, 2, 3]]),
  ['4-1', [4, 3, 2, 1]],
  ['1, 5', [1, 5]],
  ['1,5', expect.stringContaining('ambiguous. For a ladder type 1, 5')],
  ['1-5 4-1', expect.stringContaining('not a count or a ladder')],
  ['3x5', expect.stringContaining('not a count or a ladder')],
  ['0-5', 'Must be between 1 and 200.'],
  ['1-100', 'A ladder has at most 99 rungs.'],
])('reps typed as "%s" are %j', (text, expected) => {
  expect(read('reps', text)).toEqual(expected);
});

test('any ladder is shown as text that reads back as itself', () => {
  assert(
    property(array(integer({ min: 1, max: 4 }), { minLength: 2, maxLength: 4 }), (rungs) => {
      expect(read('reps', repsText(rungs))).toEqual(rungs);
    }),
    { seed: SEED },
  );
});

test.each([
  ['', undefined],
  ['10', 600],
  ['10:00', 600],
  ['5:30', 330],
  ['7,5', 450],
  ['181', expect.stringContaining('3 hours')],
])('a cap typed as "%s" is %j', (text, expected) => {
  expect(read('cap', text)).toEqual(expected);
});

const swing = { exerciseId: 'swing', reps: 10 };

test.each([
  [{ type: 'emom', intervalSec: 60, intervals: 2, steps: [swing, swing, swing] }, 'Step 3 would never run'],
  [
    { type: 'amrap', capSec: 60, steps: [{ exerciseId: 'plank', timeSec: 300 }] },
    'take 5:00, which is longer than the clock’s 1:00',
  ],
  [
    {
      type: 'fortime',
      rounds: 1,
      steps: [
        { ...swing, reps: [1, 2] },
        { ...swing, reps: [1, 2, 3] },
      ],
    },
    'same number of rungs',
  ],
  [
    {
      type: 'circuit',
      rounds: 1,
      steps: [
        { exerciseId: 'plank', countsUp: true },
        { ...swing, joined: true },
      ],
    },
    'cannot be joined',
  ],
  [{ type: 'circuit', rounds: 1, steps: [] }, 'at least one step'],
])('a section that could not run as shown is refused with the cause (%#)', (section, cause) => {
  const { key, values } = problemOfWorkout(ownWorkout(section));
  expect(t(key, values)).toContain(cause);
});
