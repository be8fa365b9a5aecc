import { browserSuite } from '../support/browserSuite';
import { storageOf } from '../support/history';
import { amrapSession, challengeSession, DAY, MINUTE, NOON, SECOND } from '../support/runs';

const web = browserSuite();

const REPEATABLE = /^(\+15 s|Shorter|Longer|One rep (less|more)|.*: one (less|more))$/;
// A download cannot be taken back between tries. It is a button like any other.
const LEFT_OUT = /^Share$/;

const OWN = {
  id: 'own',
  name: 'Mine',
  type: 'circuit',
  rounds: 1,
  roundRestSec: 0,
  blocks: ['swing', 'row', 'halo'].map((exerciseId) => ({ exerciseId, baseReps: 5, sets: 1, restSec: 30 })),
};

const STORAGE = storageOf({
  sessions: [
    amrapSession('cindy', [MINUTE], { now: NOON - 2 * DAY }),
    challengeSession('pullups-500', [10, 8], { now: NOON - DAY }),
  ],
  templates: [{ id: 'hill', name: 'Hill', workSec: 30, restSec: 15, rounds: 6 }, OWN],
});

const workout = (id) => ['tab-train', `workout-${id}`];
const STARTER = [...workout('starter'), 'start'];
const CINDY = [...workout('cindy'), 'start', 60, 'amrap-add', 60, 'amrap-add'];
const PULL_UPS = [...workout('pullups-500'), 'start', 'set-done', 'rest-skip'];
const TABATA = ['tab-timer', 'timer-tabata'];
const EDITOR = ['tab-timer', '=Edit or delete Mine', '=Edit'];
const SESSION = ['tab-history', 'history-row'];

// The way to each screen: taps, and jumps in seconds. What comes before KEPT is stored, and is done only once.
const KEPT = 'kept';
const SCREENS = {
  'setup 1': [],
  'setup 2': ['=Next'],
  'setup 3': ['=Next', '=Next'],
  Home: [],
  'Log a set': ['log-set-pullups-500'],
  'Home with a set logged': ['log-set-pullups-500', 'confirm'],
  Train: ['tab-train'],
  'a workout': workout('reps-hybrid'),
  'a movement': [...workout('full-body'), '=Pull-up'],
  '500 pull-ups': workout('pullups-500'),
  'Start again': [...workout('pullups-500'), '=Start again'],
  CINDY: workout('cindy'),
  Timer: ['tab-timer'],
  'a timer’s menu': ['tab-timer', '=Edit or delete Hill'],
  'deleting a timer': ['tab-timer', '=Edit or delete Hill', '=Delete'],
  'Edit timer': ['tab-timer', '=Edit or delete Hill', '=Edit'],
  'the editor': EDITOR,
  'a step': [...EDITOR, '=2. Row'],
  'leaving the editor': [...EDITOR, '=Move up: 2. Row', '=Back'],
  History: ['tab-history'],
  'a session': SESSION,
  'correcting a set': [...SESSION, '=8 reps'],
  'deleting a session': [...SESSION, '=Delete session'],
  You: ['tab-you'],
  Reminders: ['tab-you', '=Reminders'],
  'the guide': ['tab-you', '=Form guide'],
  Privacy: ['tab-you', '=Privacy'],
  'reset 1': ['tab-you', '=Reset app data'],
  'reset 2': ['tab-you', '=Reset app data', 'confirm'],
  'a set of reps': [...STARTER, 'set-done', 'rest-skip', KEPT],
  'a rest': [...STARTER, 'set-done', KEPT],
  'the last set': [...STARTER, 'set-done', KEPT, '=Last: Air squat · 10 reps'],
  'a movement’s cues': [...STARTER, KEPT, '=Air squat'],
  'a pause': [...STARTER, 'pause', 3600, KEPT],
  End: [...STARTER, KEPT, 'end'],
  'a timed set': [...TABATA, 10, KEPT],
  'Did you finish': [...TABATA, 7200, KEPT],
  'a challenge set': [...PULL_UPS, KEPT],
  'Enter count': [...PULL_UPS, KEPT, '=Enter count'],
  Results: [...PULL_UPS, 'finish-today', KEPT],
  'an AMRAP': [...CINDY, KEPT],
  'a paused AMRAP': [...CINDY, 'pause', KEPT],
  'an AMRAP’s Results': [...CINDY, 1200, KEPT],
};

/** Runs in the page. The tab bar is the same everywhere, so only Home has it. */
const controlsOnScreen = (withTabs) =>
  [
    ...document.querySelectorAll(
      `button, [role=radio], [role=checkbox], [role=switch], [role=slider]${withTabs ? ', [role=tab]' : ''}`,
    ),
  ].filter(
    (control) =>
      control.checkVisibility() && !control.disabled && !control.closest('[inert], [aria-hidden=true]'),
  );

async function follow(app, steps) {
  for (const step of steps) await (typeof step === 'number' ? app.jump(step * SECOND) : app.tap(step));
}

async function outcomeOfTaps(app, control, taps) {
  await control.evaluate((element) => element.scrollIntoView({ block: 'nearest' }));
  await app.wait(SECOND);
  const { x, y } = await control.clickablePoint();
  for (let tap = 1; tap <= 2; tap += 1) {
    if (tap <= taps) await app.page.touchscreen.tap(x, y);
    await app.settle();
    await app.wait(150);
  }
  const storage = Object.entries(await app.storage())
    .sort()
    .join('\n');
  return { screen: await app.screenText(), storage: storage.replace(/"(id|sessionId)":"[\w-]{12}"/g, '') };
}

test.each(Object.entries(SCREENS))(
  'on %s, a double tap on any control does what one tap does',
  async (screen, steps) => {
    const app = await web.open({
      storage: screen.startsWith('setup') ? {} : STORAGE,
      reducedMotion: true,
      drawings: false,
    });
    await follow(app, steps.slice(0, steps.indexOf(KEPT) + 1).slice(0, -1));
    const restore = await app.snapshot();

    async function arrive() {
      await restore();
      await follow(app, steps.slice(steps.indexOf(KEPT) + 1));
      return app.page.evaluateHandle(controlsOnScreen, screen === 'Home');
    }

    const names = await (
      await arrive()
    ).evaluate((all) => all.map((control) => control.ariaLabel ?? control.innerText));
    const tried = [...names.entries()].filter(([, name]) => !REPEATABLE.test(name) && !LEFT_OUT.test(name));
    expect(tried.length).toBeGreaterThan(0);
    for (const [index, name] of tried) {
      const after = async (taps) => ({
        name,
        ...(await outcomeOfTaps(app, await (await arrive()).getProperty(index), taps)),
      });
      expect(await after(2)).toEqual(await after(1));
    }
  },
);

test.each([
  ['rest-add', 220],
  ['rest-skip', 450],
])('a double tap where %s was, %d ms after the rest ran out, logs no set', async (id, lateMs) => {
  const app = await web.open();
  await follow(app, [...STARTER, 'set-done']);
  const { x, y } = await (await app.find(id)).clickablePoint();
  for (const ms of [MINUTE + lateMs, 230]) {
    await app.wait(ms);
    await app.page.touchscreen.tap(x, y);
  }
  await app.settle();
  expect([await app.text('player-phase'), await app.text('set-reps')]).toEqual(['Work', '8']);
});
