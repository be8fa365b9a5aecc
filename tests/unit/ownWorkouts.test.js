import { sessionOfRun } from '@/features/sessions/utils/sessionOfRun';
import { KEY } from '@/storage/keyRegistry';
import { storageOf } from '../support/history';
import { launchPhone } from '../support/phone';
import { phoneScreens } from '../support/phoneScreens';
import { recordsOn } from '../support/progress';
import { begin, DAY, MINUTE, NOON, ownPlan, ownWorkout, playOut, SECOND, tap } from '../support/runs';

const open = phoneScreens();

test('the quick form opens on numbers, shows the total, and starts without saving', async () => {
  const phone = await open();
  await phone.press('tab-timer');
  expect(phone.shows('=Total: 5:45')).toBe(true);
  await phone.type('timer-work', '1:30');
  await phone.press('=Work in seconds (5–600): one more', '=Rounds (1–99): one less');
  expect(phone.shows('=Total: 12:35')).toBe(true);
  await phone.press('=Start without saving');
  await phone.relaunch(MINUTE);
  await phone.wait(12 * MINUTE);
  expect([phone.storedSessions(), phone.disk.entries.has(KEY.templates)]).toMatchObject([
    [{ name: 'Timer', activeSec: 755 }],
    false,
  ]);
});

test('the pull-up’s entry points beginners to the negative pull-up', async () => {
  const phone = await open();
  await phone.press('tab-train', 'workout-full-body', '=Pull-up', '=Negative pull-up');
  expect(phone.shows('=Figure showing: Negative pull-up')).toBe(true);
});

describe('the editor', () => {
  const step = (exerciseId, numbers) => ({ exerciseId, reps: 10, sets: 1, restSec: 30, ...numbers });
  const circuit = (steps) => ownWorkout({ type: 'circuit', rounds: 1, roundRestSec: 60, steps });
  const stored = (phone) => JSON.parse(phone.disk.entries.get(KEY.templates).split('\n').at(-1));

  async function editing(template, others = []) {
    const phone = await open({ storage: storageOf({ templates: [...others, template] }) });
    await phone.press('tab-timer', '=Edit or delete Mine', '=Edit');
    return phone;
  }

  test('adds, duplicates, removes and reorders steps by a screen reader’s actions', async () => {
    const phone = await editing(circuit([step('swing'), step('burpee', { reps: 7, sets: 2 })]));
    await phone.press('=Add a step');
    await phone.type('=Movement: pick one or type a name', ' PUSH up');
    await phone.press(
      'confirm',
      '=2. Burpee',
      '=Duplicate',
      '=1. Swing',
      '=Remove',
      '=Move up: 3. Push-up',
      '=Save',
    );
    expect(stored(phone).sections[0].steps).toEqual(
      ['burpee', 'push-up', 'burpee'].map((id) => step(id, { reps: 7, sets: 2 })),
    );
  });

  test('names the cause of each refusal, and keeps what was typed', async () => {
    const hill = { id: 'hill', name: 'Hill', workSec: 30, restSec: 15, rounds: 6 };
    const phone = await editing(circuit(Array(30).fill(step('swing', { sets: 17 }))), [hill]);
    expect(phone.find('=Add a step')).toBeDisabled();
    await phone.press('=1. Swing', '=Duplicate');
    expect(phone.screenText()).toBe('A workout has at most 30 steps.\nOK');
    await phone.press('confirm');
    await phone.type('=Rounds (1–99)', '2');
    await phone.type('=Name', 'HİLL');
    await phone.press('=Save');
    expect(phone.screenText()).toMatch(
      /Name already used[^]*That makes 1020 sets. A workout has at most 1000./,
    );
    expect([phone.find('=Name').props.value, stored(phone).sections[0].rounds]).toEqual(['HİLL', 1]);
  });

  test.each(['=Back', 'tab-home', 'tab-timer'])('asks before %s leaves unsaved changes', async (way) => {
    const phone = await editing(circuit([step('swing')]));
    await phone.type('=Name', 'Other');
    await phone.press(way, '=Keep editing');
    expect(phone.find('=Name').props.value).toBe('Other');
    await phone.press(way);
    await phone.wait(SECOND);
    await phone.press('confirm', 'tab-timer');
    expect([phone.shows('template-row'), stored(phone).name]).toEqual([true, 'Mine']);
  });

  test('asks before leaving a change to a step alone', async () => {
    const phone = await open();
    await phone.press('tab-train', 'workout-starter', '=Copy and edit', '=1. Air squat');
    await phone.type('=Reps (1–200)', '11');
    await phone.press('confirm', '=Back');
    expect(phone.shows('=Leave without saving?')).toBe(true);
  });

  test('Copy and edit keeps a one-arm movement’s reps each side', async () => {
    const phone = await open();
    await phone.press('tab-train', 'workout-kb-starter', '=Copy and edit', '=4. Row');
    expect(phone.find('=Reps each side (1–200)')).toHaveDisplayValue('6');
  });

  test('refuses a step longer than its interval, and takes one as long', async () => {
    const phone = await open();
    await phone.press('tab-timer', '=EMOM');
    await phone.type('=Name', 'A');
    await phone.press('=Add a step');
    await phone.type('=Movement: pick one or type a name', 'Run');
    await phone.press('=Time');
    await phone.type('=Time in seconds (5–3600)', '61');
    await phone.press('confirm', '=Save');
    expect(phone.shows('=A step’s time is longer than the interval.')).toBe(true);
    await phone.press('=1. Run');
    await phone.type('=Time in seconds (5–3600)', '60');
    await phone.press('confirm', '=Save');
    expect(phone.shows('template-row')).toBe(true);
  });
});

describe('an own workout', () => {
  const amrap = ({ name = 'Mine', ...changes } = {}) => ({
    ...ownPlan({ type: 'amrap', capSec: 300, steps: [{ exerciseId: 'burpee', reps: 5 }], ...changes }),
    name,
  });

  test.each([
    ['under a new name', { name: 'Renamed' }, [MINUTE]],
    ['with another length', { capSec: 360 }, undefined],
    ['with other reps', { steps: [{ exerciseId: 'burpee', reps: 6 }] }, undefined],
  ])('is paced only against the same contents: %s', async (_, changes, splitsMs) => {
    const first = sessionOfRun(playOut(tap(begin(amrap(), { now: NOON - DAY }), 'countRound', 65 * SECOND)));
    const phone = await launchPhone({ storage: storageOf({ sessions: [first] }) });
    await phone.start(amrap(changes));
    expect(phone.run().plan.sections[0].recordSplitsMs).toEqual(splitsMs);
  });

  test('speaks a typed name as text, and sets records for guide movements only', async () => {
    const steps = [
      { exerciseId: null, name: '%{count} $&', reps: 3 },
      { exerciseId: 'plank', timeSec: 15 },
      { exerciseId: 'row', reps: 4 },
    ];
    const phone = await launchPhone();
    await phone.start(ownPlan({ type: 'emom', intervalSec: 20, intervals: 3, steps }));
    await phone.wait(2 * MINUTE);
    expect(phone.out.spoken.map(({ text }) => text).slice(0, -1)).toEqual([
      'Get ready. Next: %{count} $&, 3 reps',
      'Round 1 of 3. %{count} $&, 3 reps',
      'Round 2 of 3. Plank, 15 seconds',
      'And rest',
      'Round 3 of 3. Row, 4 each side',
    ]);
    expect(recordsOn(phone)).toMatchObject([{ key: 'maxReps:row', value: 8 }]);
  });
});
