import { WORKOUT_BY_ID } from '@/features/programme/constants/workouts';
import { workoutOfTimer } from '@/features/timer/utils/quickTimer';
import { createTranslator } from '@/shared/copy/translator';
import { storageOf } from './history';
import { amrapSession, DAY, MINUTE, NOON, SECOND } from './runs';

const own = (name, ...sections) => ({ id: name, name, sections });
const complex = ['clean-and-press', 'front-squat', 'reverse-lunge'].map((exerciseId, index) => ({
  exerciseId,
  reps: 2,
  joined: index > 0,
}));
const [beastMode] = WORKOUT_BY_ID['beast-mode'].sections;

const OWN_WORKOUTS = [
  workoutOfTimer({
    id: 'timer',
    name: 'Işıl’ın çığ gibi uzun İNTERVAL',
    workSec: 600,
    restSec: 600,
    rounds: 99,
  }),
  own('Own', {
    type: 'circuit',
    rounds: 50,
    roundRestSec: 600,
    steps: [{ exerciseId: null, name: 'Überkopf-Ausfallschritt LINKS', reps: 200, sets: 20, restSec: 600 }],
  }),
  own('Long', { type: 'amrap', capSec: 90 * 60, steps: beastMode.steps }),
  own(
    'Day',
    {
      type: 'fortime',
      rounds: 2,
      capSec: 2 * 3600,
      restAfterSec: 60,
      steps: [{ exerciseId: 'one-arm-swing', reps: [21, 15, 9], kg: 24 }, ...complex],
    },
    { type: 'circuit', rounds: 1, steps: [{ exerciseId: 'dead-hang', countsUp: true }, ...complex] },
    {
      type: 'emom',
      intervalSec: 90,
      intervals: 99,
      untilMissed: true,
      steps: [{ exerciseId: 'plank', timeSec: 40 }, ...complex],
    },
  ),
];

/** Calls `visit(name)` in each phase of each kind of player. With `notice`, a failing disk keeps one up. */
export async function playerTour(web, { language, viewport, notice }, visit) {
  const app = await web.open({
    viewport,
    reducedMotion: true,
    storage: storageOf({
      profile: { language },
      templates: OWN_WORKOUTS,
      sessions: [amrapSession('kb-amrap', Array(6).fill(MINUTE), { now: NOON - DAY })],
    }),
  });
  if (notice) {
    await app.page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new Error('The disk is full');
      };
    });
  }

  // A stop is a name, then what leads to it: taps, and jumps in seconds.
  const workout = (id) => ['tab-train', `workout-${id}`, 'start'];
  const runs = [
    [
      ['own-set', 'tab-timer', '=Own'],
      ['own-rest', 'set-done'],
    ],
    [['own-amrap', 'tab-timer', '=Long', 7]],
    [
      ['ready', 'tab-timer', 'timer-tabata'],
      ['tabata-work', 40],
      ['tabata-paused', 'pause'],
      ['tabata-rest', 'resume', 17],
    ],
    [['long-timer', 'tab-timer', `=${OWN_WORKOUTS[0].name}`, 7]],
    [['stopwatch', 'tab-timer', 'timer-stopwatch', 4000]],
    [
      ['for-time', 'tab-timer', '=Day', 670],
      ['for-time-complex', 'set-done'],
      ['between-sections', 'all-done'],
      ['max-hold', 'rest-skip', 74],
      ['complex', 'set-stop'],
      ['step-over', 'set-done', 45],
      ['emom-complex', 50],
    ],
    [['warm-up', 'tab-timer', `=${createTranslator(language).t('workouts.warm-up')}`, 217]],
    [
      ['set', ...workout('kb-shoulders'), 'set-pass'],
      ['set-paused', 'pause'],
      ['rest', 'resume', 'set-done', 7],
      ['rest-paused', 'pause'],
      ['waited-long', 3600],
      ['timed-set', 'resume', 'rest-skip', 'set-done', 'rest-skip', 3],
    ],
    [
      ['emom', ...workout('ultra'), 150],
      ['emom-waited-long', 'pause', 3600],
    ],
    [
      ['challenge-set', ...workout('pushups-1000')],
      ['challenge-rest', 'set-done'],
    ],
    [
      ['amrap-ready', ...workout('kb-amrap')],
      ['amrap-play', 90, 'amrap-add'],
      ['amrap-paused', 'pause'],
    ],
  ];
  for (const stops of runs) {
    for (const [name, ...steps] of stops) {
      for (const step of steps) await (typeof step === 'number' ? app.jump(step * SECOND) : app.tap(step));
      await visit(name, app);
    }
    await app.tapAll('end', 'confirm');
  }
}
