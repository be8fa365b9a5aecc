import axe from 'axe-core';
import { LANGUAGES } from '@/shared/copy';
import { browserSuite } from '../support/browserSuite';
import { layoutFaults } from '../support/layoutFaults';
import { tour } from '../support/tour';
import { SMALL_PHONE } from '../support/webServer';

const web = browserSuite();

async function axeFaults(page) {
  // axe waits on timeouts, which must be real ones.
  const withRealTimers = `((setTimeout, clearTimeout) => { ${axe.source} })(clock._setTimeout.bind(window), clock._clearTimeout.bind(window))`;
  if (await page.evaluate(() => !window.axe)) await page.evaluate(withRealTimers);
  const violations = await page.evaluate(
    async () => (await window.axe.run({ preload: false, resultTypes: ['violations'] })).violations,
  );
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id} ${html.slice(0, 160)}`));
}

test.each(LANGUAGES)(
  'in %s at 320 px nothing is clipped, every control is 48 px, and in English axe-core finds nothing',
  async (language) => {
    // Roles, colours and drawings are the same in every language.
    const isEnglish = language === 'en';
    const faults = [];
    const visited = new Set();
    await tour(web, { language, viewport: SMALL_PHONE, drawings: isEnglish }, async (screen, { page }) => {
      visited.add(screen);
      await page.evaluate(() => document.fonts.ready);
      const found = [...(await page.evaluate(layoutFaults)), ...(isEnglish ? await axeFaults(page) : [])];
      faults.push(...found.map((fault) => `${screen}: ${fault}`));
    });
    expect(visited.size).toBeGreaterThan(25);
    expect(faults).toEqual([]);
  },
);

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
