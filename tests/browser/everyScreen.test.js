import axe from 'axe-core';
import { browserSuite } from '../support/browserSuite';
import { tour } from '../support/tour';
import { PHONE, SMALL_PHONE } from '../support/webServer';

const web = browserSuite();

/** Runs in the page: text that is cut, broken inside a word or untranslated, and controls that are small or lost. */
function layoutFaults() {
  const faults = [];
  const scrolls = (element, axis) =>
    element && (/auto|scroll/.test(getComputedStyle(element)[axis]) || scrolls(element.parentElement, axis));
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const node = texts.currentNode;
    const element = node.parentElement;
    if (!element.checkVisibility() || element.id === 'announcer') continue;
    if (/\[missing|%{|undefined|NaN/.test(node.data)) faults.push(`untranslated: ${node.data}`);
    if (getComputedStyle(element).overflow !== 'visible' && element.scrollHeight > element.clientHeight + 2)
      faults.push(`cut: ${node.data}`);
    const frame = (element.closest('button') ?? document.body).getBoundingClientRect();
    for (const word of node.data.matchAll(/[\p{L}\d]+/gu)) {
      const range = new Range();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      const lines = [...range.getClientRects()].filter(({ width }) => width > 0);
      if (lines.length > 1) faults.push(`broken: ${word[0]}`);
      const sticksOut = lines.some(({ left, right }) => left < frame.left || right > frame.right);
      if (sticksOut && !scrolls(element, 'overflowX')) faults.push(`outside: ${word[0]}`);
    }
  }
  for (const control of document.querySelectorAll(
    'button, input, [role][tabindex="0"]:not([role=dialog], [role=presentation])',
  )) {
    if (!control.checkVisibility()) continue;
    const { width, height, bottom } = control.getBoundingClientRect();
    const name = control.ariaLabel ?? control.innerText;
    if (Math.min(width, height) < 47.9) faults.push(`small: ${name}`);
    if (bottom > innerHeight + 1 && !scrolls(control, 'overflowY')) faults.push(`off screen: ${name}`);
  }
  return faults;
}

async function faultsOnTour(options, findFaults) {
  const faults = [];
  const visited = new Set();
  await tour(web, options, async (screen, app) => {
    visited.add(screen);
    await app.page.waitForFunction(() => document.fonts.status === 'loaded');
    faults.push(...(await findFaults(app.page)).map((fault) => `${screen}: ${fault}`));
  });
  expect(visited.size).toBeGreaterThan(35);
  return faults;
}

test.each(['en', 'de', 'tr'])(
  'in %s at 320 px nothing is clipped, and every control is 48 px',
  async (language) => {
    expect(
      await faultsOnTour({ language, viewport: SMALL_PHONE }, (page) => page.evaluate(layoutFaults)),
    ).toEqual([]);
  },
);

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
