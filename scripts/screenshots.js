// Writes the README's pictures. Given a language and a width, as in `de 320`, it writes every screen to
// build/screens instead.
import { mkdirSync } from 'node:fs';
import { tour } from '../tests/support/tour';
import { startWeb } from '../tests/support/webApp';
import { PHONE, SMALL_PHONE } from '../tests/support/webServer';

const README_SCREENS = ['home', 'train', 'tabata-work', 'rest', 'amrap-play', 'cumulative'];

async function main([language, width]) {
  const folder = language ? `build/screens/${language}-${width}` : 'docs/screens';
  const viewport = Number(width) === SMALL_PHONE.width ? SMALL_PHONE : PHONE;
  mkdirSync(folder, { recursive: true });
  const web = await startWeb();
  try {
    await tour(web, { language, viewport }, async (name, app) => {
      if (language || README_SCREENS.includes(name)) await app.screenshot(`${folder}/${name}.png`);
    });
  } finally {
    await web.stop();
  }
}

main(process.argv.slice(2));
