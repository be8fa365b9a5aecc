// Writes the README's pictures. Given a language and a width, as in `de 320`, it writes every screen to
// build/screens instead; `de 320 notice` writes the player with a notice up.

import { mkdirSync } from 'node:fs';
import { playerTour } from '../tests/support/playerTour';
import { tour } from '../tests/support/tour';
import { startWeb } from '../tests/support/webApp';
import { PHONE, SMALL_PHONE, WIDE_WINDOW } from '../tests/support/webServer';

const README_SCREENS = ['home', 'train', 'set', 'rest', 'amrap-play', 'cumulative'];

async function main([language, width, notice]) {
  const folder = language ? `build/screens/${process.argv.slice(2).join('-')}` : 'docs/screens';
  const viewport = [SMALL_PHONE, WIDE_WINDOW].find((size) => size.width === Number(width)) ?? PHONE;
  const options = { language: language ?? 'en', viewport, notice };
  const shoot = (name, app) =>
    (language || README_SCREENS.includes(name)) && app.screenshot(`${folder}/${name}.png`);
  mkdirSync(folder, { recursive: true });
  const web = await startWeb();
  try {
    await playerTour(web, options, shoot);
    if (!notice) await tour(web, options, shoot);
  } finally {
    await web.stop();
  }
}

main(process.argv.slice(2));
