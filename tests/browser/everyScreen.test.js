import axe from 'axe-core';
import { LANGUAGES } from '@/shared/copy';
import { browserSuite } from '../support/browserSuite';
import { layoutFaults } from '../support/layoutFaults';
import { tour } from '../support/tour';
import { PHONE, SMALL_PHONE } from '../support/webServer';

const web = browserSuite();

async function faultsOnTour(options, findFaults) {
  const faults = [];
  const visited = new Set();
  await tour(web, options, async (screen, app) => {
    visited.add(screen);
    await app.page.waitForFunction(() => document.fonts.status === 'loaded');
    faults.push(...(await findFaults(app.page)).map((fault) => `${screen}: ${fault}`));
  });
  expect(visited.size).toBeGreaterThan(25);
  return faults;
}

test.each(LANGUAGES)('in %s at 320 px nothing is clipped, and every control is 48 px', async (language) => {
  expect(
    await faultsOnTour({ language, viewport: SMALL_PHONE }, (page) => page.evaluate(layoutFaults)),
  ).toEqual([]);
});

test('axe-core finds nothing on any screen', async () => {
  async function scan(page) {
    // axe waits on timeouts, which must be real ones.
    const withRealTimers = `((setTimeout, clearTimeout) => { ${axe.source} })(clock._setTimeout.bind(window), clock._clearTimeout.bind(window))`;
    if (await page.evaluate(() => !window.axe)) await page.evaluate(withRealTimers);
    const { violations } = await page.evaluate(() => window.axe.run({ preload: false }));
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id} ${html.slice(0, 160)}`));
  }
  expect(await faultsOnTour({ viewport: PHONE }, scan)).toEqual([]);
});

test('the keyboard reaches only what is on screen, and shows where it is', async () => {
  const app = await web.open();
  await app.tapAll('tab-train', 'tab-home');
  const stops = [];
  for (let press = 0; press < 8; press += 1) {
    await app.page.keyboard.press('Tab');
    stops.push(
      await app.page.evaluate(() => [
        document.activeElement.ariaLabel,
        getComputedStyle(document.activeElement).outlineStyle,
      ]),
    );
  }
  const named = stops.filter(([label]) => label);
  expect(new Set(named.map(([label]) => label))).toEqual(
    new Set(['Start', 'Home', 'Train', 'Timer', 'History', 'You']),
  );
  expect(new Set(named.map(([, outline]) => outline))).toEqual(new Set(['solid']));
});
