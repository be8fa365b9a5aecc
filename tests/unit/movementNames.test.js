import { currentSection, movementOf } from '@/features/engine';
import { MOVEMENT_IDS } from '@/features/programme/constants/movements';
import {
  guideMovementNamed,
  movementKeyOf,
  suggestedMovements,
} from '@/features/programme/utils/movementNames';
import { movementName } from '@/features/programme/utils/wording';
import { planOfWorkout } from '@/features/run/utils/plans';
import { LANGUAGES } from '@/shared/copy';
import { createTranslator } from '@/shared/copy/translator';
import HISTORY from '../fixtures/format-1.1-history.json';
import { launchPhone } from '../support/phone';

test.each([
  ...['pull ups', 'PULLUPS', 'Klimmzug', 'Klimmzüge', 'barfiks', 'BARFİKSLER'].map((name) => [
    name,
    'pull-up',
  ]),
  ...['Push-ups', 'Liegestütze', 'şınav', 'sinav'].map((name) => [name, 'push-up']),
  ...['Swings', 'kb swing', 'Kettlebell-Swings', 'swing (KB)'].map((name) => [name, 'swing']),
  ['clean & presses', 'clean-and-press'],
  ['cleans', 'clean'],
  ['snatches', 'snatch'],
  ['jumping jack', 'jumping-jacks'],
  ['Ausfallschritte rückwärts', 'reverse-lunge'],
  ...['kettlebell squat', 'Rower', 'Run', 'kb', '💪', ''].map((name) => [name, undefined]),
])('"%s" is the guide’s %s', (name, exerciseId) => {
  expect(guideMovementNamed(name)).toBe(exerciseId);
});

test.each(LANGUAGES)('every name in %s is its own movement and no other', (language) => {
  const { t } = createTranslator(language);
  expect(MOVEMENT_IDS.map((exerciseId) => guideMovementNamed(movementName(t, { exerciseId })))).toEqual(
    MOVEMENT_IDS,
  );
});

test('other names are matched in the same way', () => {
  const keys = ['Box jump', 'box-jumps', 'KB BOXJUMP', 'Box step', '💪', '🔥'].map((name) =>
    movementKeyOf({ exerciseId: null, name }),
  );
  expect(new Set(keys).size).toBe(4);
});

test('part of a name suggests the movements that have it', () => {
  expect(['get up', 'klimm', 'swings'].map(suggestedMovements)).toEqual([
    ['turkish-get-up'],
    ['pull-up', 'negative-pull-up'],
    ['swing', 'one-arm-swing', 'leg-swings'],
  ]);
});

test('a step of 1.1.0 typed as "Snatch" keeps its reps, its one side and its pace', async () => {
  const storage = Object.fromEntries(
    Object.entries(HISTORY.storage).map(([key, text]) => [
      key,
      text
        .replaceAll('{"exerciseId":"swing"', '{"exerciseId":null,"name":"Snatch"')
        .replaceAll('"bellKg":16,', ''),
    ]),
  );
  const phone = await launchPhone({ ...HISTORY, storage });
  await phone.start(
    planOfWorkout(
      phone.use('features/programme/services/templateStore').useTemplates.getState().items.at(-1),
    ),
  );
  const { steps, recordSplitsMs } = currentSection(phone.run());
  expect([movementOf(steps[0]), recordSplitsMs]).toMatchObject([
    { exerciseId: 'snatch', reps: 10 },
    [55_000, 125_000, 205_000],
  ]);
});
