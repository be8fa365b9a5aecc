const { existsSync } = require('node:fs');
const path = require('node:path');

// The first is Chromium without a window's parts, which takes a fifth off the browser tests' time.
const NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];
const MAC_APPS = ['Chromium', 'Google Chrome'].map((app) => `/Applications/${app}.app/Contents/MacOS/${app}`);

/** The Chromium that tests and scripts drive: CHROME_PATH, or else the first one installed. */
function findBrowser() {
  const onPath = process.env.PATH.split(path.delimiter).flatMap((folder) =>
    NAMES.map((name) => path.join(folder, name)),
  );
  return process.env.CHROME_PATH ?? [...onPath, ...MAC_APPS].find(existsSync);
}

module.exports = { findBrowser };
