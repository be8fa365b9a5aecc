import { once } from 'node:events';
import { createServer } from 'node:http';
import { launch } from 'puppeteer-core';
import sirv from 'sirv';
import { findBrowser } from '../../scripts/findBrowser';

/** A page of the app's origin that does not start the app, for setting up its storage. */
export const BLANK_PATH = '/blank';

export async function serve(folder) {
  const files = sirv(folder, { etag: true, maxAge: 3600 });
  const server = createServer((request, response) =>
    request.url === BLANK_PATH ? response.end('<!doctype html>') : files(request, response),
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}

export const launchBrowser = (flags = []) =>
  launch({
    executablePath: findBrowser(),
    pipe: true,
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--disable-component-update',
      '--mute-audio',
      // Each profile's window would otherwise start pages of its own for a toolbar that nobody sees.
      '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,InitialWebUI,PreloadTopChromeWebUI',
      ...(process.getuid?.() === 0 ? ['--no-sandbox'] : []),
      ...flags,
    ],
  });

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };
export const WIDE_WINDOW = { width: 844, height: 390 };

/** Closes the app in `page`, and leaves it phone-sized with only `storage` in its localStorage. */
export async function resetProfile(page, origin, { storage = {}, viewport = PHONE }) {
  if (page.url() !== origin + BLANK_PATH) await page.goto(origin + BLANK_PATH);
  await page.setViewport({ isMobile: true, hasTouch: true, ...viewport });
  await page.evaluate((entries) => {
    localStorage.clear();
    entries.forEach((entry) => localStorage.setItem(...entry));
  }, Object.entries(storage));
  return page;
}

/** Such a page in a profile of its own. */
export async function openProfile(browser, origin, options) {
  const context = await browser.createBrowserContext();
  return resetProfile(await context.newPage(), origin, options);
}
