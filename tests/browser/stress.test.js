import { browserSuite } from '../support/browserSuite';
import { generateHistory, storageOf } from '../support/history';
import { DAY, HOUR, MINUTE, NOON, SECOND } from '../support/runs';
import { seededRandom } from '../support/seededRandom';

const STEPS = 220;
const SEEDS = process.env.STRESS_SEEDS?.split(',').map(Number) ?? [1, 2, 3];
const ZONES = ['Europe/Istanbul', 'America/New_York', 'Pacific/Kiritimati', 'UTC'];
const TYPED = ['', '5', '12,5', '999', ' İı ', '-1', '7.30', '💪'];

// Deleting, discarding and resetting lose sessions on purpose, and Share would leave files behind.
const LEFT_ALONE =
  /delete session|einheit löschen|seansı sil|reset|zurücksetzen|sıfırla|discard|verwerfen|kaydetmeden|share|teilen|paylaş/i;

const web = browserSuite();

/** Runs in the page: the controls that a finger could reach, with the player's more likely. */
function reachableControls(leftAlone) {
  const scope = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document;
  return [...scope.querySelectorAll('button, input, [role][tabindex="0"]')]
    .filter(
      (control) =>
        control.checkVisibility() && !control.disabled && !new RegExp(leftAlone, 'i').test(control.ariaLabel),
    )
    .flatMap((control) =>
      Array(/^(start|tab-t|set-|rest-|amrap-|timer-tab|results-)/.test(control.dataset.testid) ? 5 : 1).fill(
        control,
      ),
    );
}

function movesFor(app, random) {
  async function useAControl() {
    const controls = await app.page.evaluateHandle(reachableControls, LEFT_ALONE.source);
    const count = await controls.evaluate(({ length }) => length);
    expect(count).toBeGreaterThan(0);
    const control = await controls.getProperty(random.between(0, count - 1));
    if (await control.evaluate(({ tagName }) => tagName === 'INPUT')) await control.type(random.pick(TYPED));
    else await control.tap();
    await app.wait(random.pick([0, 100, 500, 500, 3 * SECOND]));
  }

  async function goBack() {
    if (!(await app.shows('end')) && !(await app.shows('results-done'))) return;
    await app.page.evaluate(
      () =>
        new Promise(
          (resolve) => (addEventListener('popstate', resolve, { once: true }), window.history.back()),
        ),
    );
    await app.settle();
  }

  const changeLanguage = () =>
    app.page.evaluate(
      (language) => Object.defineProperty(navigator, 'languages', { value: [language], configurable: true }),
      random.pick(['de', 'tr', 'fr']),
    );

  const anyTime = () => random.pick([SECOND, 40 * SECOND, 5 * MINUTE, 25 * MINUTE, 2 * HOUR, 3 * DAY]);
  const setClock = async (sign) => app.setClock((await app.now()) + sign * anyTime());
  return [
    ...Array(16).fill(useAControl),
    goBack,
    () => app.relaunch(anyTime()),
    () => app.lockFor(anyTime()),
    () => app.jump(anyTime()),
    () => setClock(1),
    () => setClock(-1),
    () => app.page.emulateTimezone(random.pick(ZONES)),
    () => changeLanguage().then(() => app.lockFor(SECOND)),
  ];
}

test.each(SEEDS)(
  'random use with seed %d never crashes, loses a session or saves one twice',
  async (seed) => {
    const random = seededRandom(seed);
    const history = generateHistory(20, seed, NOON);
    const app = await web.open({ storage: storageOf({ sessions: history }), reducedMotion: true });
    const moves = movesFor(app, random);
    const everBegun = new Set(history.map(({ id }) => id));

    for (let step = 0; step < STEPS; step += 1) {
      await random.pick(moves)();
      const { 'kb1.run': run, 'kb1.log': log } = await app.storage();
      const running = run ? [JSON.parse(run).sessionId] : [];
      running.forEach((id) => everBegun.add(id));
      // Log a set makes a session with no run, and its Undo takes it away.
      const played = (await app.sessions()).filter(({ logged }) => !logged);
      const kept = [...played.map(({ id }) => id), ...running];
      expect({ step, kept: kept.sort(), log, errors: app.errors }).toEqual({
        step,
        kept: [...everBegun].sort(),
        errors: [],
      });
    }
    expect(everBegun.size).toBeGreaterThan(history.length);
  },
);
