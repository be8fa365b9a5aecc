import { readFileSync } from 'node:fs';
import { resultPng } from '@/features/results/utils/resultImage';
import { createTranslator } from '@/shared/copy/translator';
import { accent } from '@/shared/theme';

const FONT_FILE = 'node_modules/@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf';

/** The rows of plain ground under the last thing that is drawn. */
function emptyRowsBelow(recordLines) {
  const { Skia } = require('@shopify/react-native-skia');
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(readFileSync(FONT_FILE)));
  const png = resultPng(Skia, Skia.Font(typeface), createTranslator('en'), {
    title: 'CINDY',
    day: 'Wednesday',
    tint: accent.red,
    stats: [{ value: '14 + 20', label: 'Rounds' }],
    recordsTitle: recordLines.length > 0 ? 'New record' : '',
    recordLines,
  });
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(png));
  const pixels = new Uint32Array(image.readPixels().buffer);
  const lastDrawn = pixels.findLastIndex((pixel) => pixel !== pixels[0]);
  return image.height() - Math.ceil(lastDrawn / image.width());
}

test.each([0, 1, 4])('an image with %d records ends one margin under its last line', (count) => {
  const rows = emptyRowsBelow(Array(count).fill('Most rounds: 14'));
  expect(Math.abs(rows - 88)).toBeLessThan(4);
});
