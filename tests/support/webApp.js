// Drives the web build as a trainee would, on a clock that moves only when told to.
import { buildSync } from 'esbuild';
import { findShown } from './findShown';
import { sessionsIn, storageOf } from './history';
import { NOON } from './runs';
import { launchBrowser, openProfile, serve } from './webServer';

const BETWEEN_TAPS_MS = 500;

const FAKE_TIMERS = buildSync({
  entryPoints: [require.resolve('@sinonjs/fake-timers')],
  bundle: true,
  write: false,
  globalName: 'FakeTimers',
  external: ['util', 'timers', 'timers/promises'],
  logLevel: 'silent',
}).outputFiles[0].text;

const startScript = (now, locale) => `${FAKE_TIMERS}
  window.clock = FakeTimers.install({ now: ${now}, toFake: ['Date', 'setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'] });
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

async function drive(page, origin, { now = NOON, locale = 'en-GB' }) {
  const errors = [];
  const requests = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  page.on('request', (request) => requests.push(request.url()));
  let script;

  const settle = () =>
    page.evaluate(async () => {
      for (let frame = 0; frame < 2; frame += 1) {
        await new Promise(requestAnimationFrame);
        await window.clock.tickAsync(0);
      }
    });

  async function inPage(...call) {
    const result = await page.evaluate(...call);
    await settle();
    return result;
  }

  async function launch(time, firstScript = '') {
    if (script) await page.removeScriptToEvaluateOnNewDocument(script.identifier);
    script = await page.evaluateOnNewDocument(
      `${firstScript}${startScript(time, locale)}; window.findShown = ${findShown}`,
    );
    await page.goto(origin);
    await page.waitForFunction(() => document.querySelector('#root').innerText.length > 0);
    await settle();
  }

  async function find(target, index = 0) {
    const found = await page.evaluateHandle((...call) => window.findShown(call[0])[call[1]], target, index);
    if (!found.asElement())
      throw new Error(`No "${target}" on screen, which reads:\n${await app.screenText()}`);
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
    /** Returns a function that opens the app again on the storage and the clock of this moment. */
    async snapshot() {
      const [storage, time] = [await app.storage(), await app.now()];
      return () =>
        launch(time, `localStorage.clear(); Object.assign(localStorage, ${JSON.stringify(storage)});`);
    },
    openSecondTab: async () => {
      const tab = await page.browserContext().newPage();
      await tab.setViewport(page.viewport());
      return drive(tab, origin, { now: await app.now() });
    },
    /** Taps without letting any time pass. */
    async press(target, index) {
      await (await find(target, index)).tap();
      await settle();
    },
    async tap(target, index) {
      await app.wait(BETWEEN_TAPS_MS);
      await app.press(target, index);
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
      await settle();
      await settle();
      await page.screenshot({ path });
    },
  };
  await launch(now);
  return app;
}

/** Serves dist/ and starts Chromium. `open` gives an app in a fresh profile, past setup unless told otherwise. */
export async function startWeb() {
  const [server, browser] = await Promise.all([serve('dist'), launchBrowser()]);
  return {
    async open({ storage = storageOf(), timeZone, reducedMotion, drawings = true, ...options } = {}) {
      const page = await openProfile(browser, server.origin, { storage, ...options });
      // Starting CanvasKit is most of the time that a launch takes here.
      if (!drawings)
        await page.evaluateOnNewDocument(
          () => (WebAssembly.instantiateStreaming = () => new Promise(() => {})),
        );
      if (timeZone) await page.emulateTimezone(timeZone);
      await page.emulateMediaFeatures([
        { name: 'prefers-reduced-motion', value: reducedMotion ? 'reduce' : 'no-preference' },
      ]);
      return drive(page, server.origin, options);
    },
    async stop() {
      await browser.close();
      server.close();
    },
  };
}
