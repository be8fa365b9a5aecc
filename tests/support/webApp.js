// Drives the web build as a trainee would, on a clock that moves only when told to.
import { buildSync } from 'esbuild';
import { findShown } from './findShown';
import { sessionsIn, storageOf } from './history';
import { NOON } from './runs';
import { BLANK_PATH, launchBrowser, openProfile, resetProfile, serve } from './webServer';

const BETWEEN_TAPS_MS = 500;

const FAKE_TIMERS = buildSync({
  entryPoints: [require.resolve('@sinonjs/fake-timers')],
  bundle: true,
  write: false,
  globalName: 'FakeTimers',
  external: ['util', 'timers', 'timers/promises'],
  logLevel: 'silent',
}).outputFiles[0].text;

/** Runs in the page. Gives a function that waits for React, and for a frame whenever the page has changed. */
function createSettle() {
  // Enough for a layout that measures itself twice, and an end to waiting for an animation.
  const MOST_FRAMES = 3;
  let hasChanged = false;
  new MutationObserver(() => (hasChanged = true)).observe(document, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });
  async function runWhatIsDue() {
    await window.clock.tickAsync(0);
    await window.scheduler.postTask(() => {}, { priority: 'background' });
  }
  return async (leastFrames) => {
    await runWhatIsDue();
    for (let frame = 0; frame < leastFrames || (hasChanged && frame < MOST_FRAMES); frame += 1) {
      hasChanged = false;
      await new Promise(requestAnimationFrame);
      await runWhatIsDue();
    }
  };
}

/** Runs in the page: brings a target into view, and gives the middle of its part on screen. */
function aimAt(target, index) {
  const element = window.findShown(target)[index];
  if (!element) return null;
  element.scrollIntoView({ block: 'nearest' });
  const { left, right, top, bottom } = element.getBoundingClientRect();
  const middle = (from, to, size) => (Math.max(from, 0) + Math.min(to, size)) / 2;
  return {
    x: middle(left, right, innerWidth),
    y: middle(top, bottom, innerHeight),
    isHeld: element.disabled,
  };
}

/** Runs in the page. Starting CanvasKit is most of the time that a launch takes. */
function withholdCanvasKit() {
  const { fetch } = window;
  window.fetch = (url, options) =>
    String(url).endsWith('.wasm') ? new Promise(() => {}) : fetch(url, options);
}

const startScript = (now, locale) => `${FAKE_TIMERS}
  window.clock = FakeTimers.install({ now: ${now}, toFake: ['Date', 'setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'] });
  window.eventsLateMs = 0;
  Object.defineProperty(Event.prototype, 'timeStamp', {
    get() { return clock.performance.now() - (this.isTrusted ? eventsLateMs : 0); },
  });
  window.settle = (${createSettle})();
  window.felt = [];
  window.spoken = [];
  window.heard = [];
  navigator.vibrate = (pattern) => felt.push({ at: Date.now(), pattern }) > 0;
  speechSynthesis.speak = ({ text }) => spoken.push(text);
  HTMLMediaElement.prototype.play = async function () {
    heard.push(this.src.match(/cue_[a-z]+/)[0]);
    setTimeout(() => this.dispatchEvent(new Event('ended')));
  };
  Object.defineProperty(navigator, 'languages', { value: ['${locale}'], configurable: true });
  Object.defineProperty(navigator, 'language', { value: '${locale}' });`;

async function drive(page, origin, { now = NOON, locale = 'en-GB', drawings = true }) {
  const errors = [];
  const requests = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  const noteRequest = (request) => requests.push(request.url());
  page.on('request', noteRequest);
  let script;

  const settle = () => page.evaluate(() => window.settle(1));
  const inPage = (effect, value) =>
    page.evaluate(`Promise.resolve((${effect})(${JSON.stringify(value)})).then(() => settle(0))`);
  const missing = async (target) =>
    new Error(`No "${target}" on screen, which reads:\n${await app.screenText()}`);

  async function pointOf(target, index = 0) {
    const point = await page.evaluate(aimAt, target, index);
    if (!point) throw await missing(target);
    return point;
  }

  async function launch(time) {
    if (script) await page.removeScriptToEvaluateOnNewDocument(script.identifier);
    script = await page.evaluateOnNewDocument(
      `${startScript(time, locale)}; window.findShown = ${findShown}; ${drawings ? '' : `(${withholdCanvasKit})()`}`,
    );
    await page.goto(origin);
    await page.waitForFunction(() => document.querySelector('#root').innerText.length > 0);
    await settle();
  }

  async function find(target, index = 0) {
    const found = await page.evaluateHandle((...call) => window.findShown(call[0])[call[1]], target, index);
    if (!found.asElement()) throw await missing(target);
    await found.evaluate((element) => element.scrollIntoView({ block: 'nearest' }));
    return found;
  }

  const setVisibility = (state) =>
    inPage((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);

  const app = {
    page,
    origin,
    errors,
    requests,
    find,
    settle,
    now: () => page.evaluate(() => Date.now()),
    wait: (ms) => inPage((duration) => window.clock.tickAsync(duration), ms),
    /** Timers that fell due fire once, late, as on a phone that has slept. */
    jump: (ms) => inPage((duration) => window.clock.jump(duration), ms),
    setClock: (time) => inPage((value) => window.clock.setSystemTime(value), time),
    async lockFor(ms) {
      await setVisibility('hidden');
      await app.jump(ms);
      await setVisibility('visible');
    },
    /** Kills the app and opens it again `awayMs` later. */
    relaunch: async (awayMs = 0) => launch((await app.now()) + awayMs),
    async quit() {
      for (const tab of await page.browserContext().pages()) if (tab !== page) await tab.close();
      await page.removeScriptToEvaluateOnNewDocument(script.identifier);
      for (const event of ['pageerror', 'console']) page.removeAllListeners(event);
      page.off('request', noteRequest);
      await page.goto(origin + BLANK_PATH);
    },
    openSecondTab: async () => {
      const tab = await page.browserContext().newPage();
      await tab.setViewport(page.viewport());
      return drive(tab, origin, { now: await app.now(), drawings });
    },
    pointOf,
    async touch({ x, y }) {
      await page.touchscreen.tap(x, y);
      await settle();
    },
    /** From now on the app gets to each touch `ms` after it happened. */
    handleTouchesLate: (ms) => inPage((lateMs) => (window.eventsLateMs = lateMs), ms),
    /** Taps without letting any time pass. */
    press: async (target, index) => app.touch(await pointOf(target, index)),
    /** Taps half a second from now, or a whole one if the control is still held. */
    async tap(target, index) {
      const aimLater = () => app.wait(BETWEEN_TAPS_MS).then(() => pointOf(target, index));
      const point = await aimLater();
      await app.touch(point.isHeld ? await aimLater() : point);
    },
    async tapAll(...targets) {
      for (const target of targets) await app.tap(target);
    },
    async type(target, text) {
      const input = await find(target);
      await input.evaluate((element) => element.select());
      await input.press('Backspace');
      await input.type(text);
      await settle();
    },
    texts: (target) =>
      page.evaluate(
        (id) => window.findShown(id).map((element) => element.value || element.innerText),
        target,
      ),
    text: async (target) => (await app.texts(target))[0],
    shows: async (target) => (await app.texts(target)).length > 0,
    screenText: () => page.evaluate(() => document.querySelector('#root').innerText),
    /** The player's phase, round and clock. */
    player: () => Promise.all(['player-phase', 'player-count', 'player-clock'].map(app.text)),
    storage: () => page.evaluate(() => ({ ...localStorage })),
    sessions: async () => sessionsIn(await app.storage()),
    /** 'felt', 'heard' or 'spoken', since the launch. */
    cues: (kind) => page.evaluate((name) => window[name], kind),
    async screenshot(path) {
      await page.waitForFunction(
        () => document.fonts.status === 'loaded' && (window.CanvasKit || !document.querySelector('canvas')),
      );
      // A drawing starts once the text has been painted.
      await page.evaluate(() => window.settle(4));
      await page.screenshot({ path });
    },
  };
  await launch(now);
  return app;
}

/** Serves dist/ and starts Chromium. `open` gives an app on fresh storage, past setup unless told otherwise. */
export async function startWeb(flags) {
  const [server, browser] = await Promise.all([serve('dist'), launchBrowser(flags)]);
  // A new page costs a process and a compilation of the app, which is half of a short test.
  const sparePages = [];
  return {
    async open({ storage = storageOf(), timeZone, reducedMotion, ...options } = {}) {
      const profile = { storage, ...options };
      const page = await (sparePages.length > 0
        ? resetProfile(sparePages.pop(), server.origin, profile)
        : openProfile(browser, server.origin, profile));
      await page.emulateTimezone(timeZone);
      await page.emulateMediaFeatures([
        { name: 'prefers-reduced-motion', value: reducedMotion ? 'reduce' : 'no-preference' },
      ]);
      return drive(page, server.origin, options);
    },
    async close(app) {
      await app.quit();
      sparePages.push(app.page);
    },
    async stop() {
      await browser.close();
      server.close();
    },
  };
}
