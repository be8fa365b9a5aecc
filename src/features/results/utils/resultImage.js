import { drawBell } from '@/shared/drawing/bell';
import { drawPng } from '@/shared/drawing/pen';
import { color } from '@/shared/theme';
import { sumOf } from '@/shared/utils/arithmetic';

const SIZE = 1080;
const MARGIN = 88;
const WIDTH = SIZE - 2 * MARGIN;
const TILE = { top: 440, height: 220, gap: 24 };
const RECORDS = { titleBaseline: 750, firstBaseline: 818, lineHeight: 58 };

const recordBaseline = (index) => RECORDS.firstBaseline + RECORDS.lineHeight * index;

// The one bundled font has no fallback, and a missing character would be drawn as a box.
const canDraw = (font, character) => font.getGlyphIDs(character)[0] !== 0;

function isReadableIn(font, name) {
  const letters = name.match(/[\p{L}\p{N}]/gu);
  return Boolean(letters?.every((letter) => canDraw(font, letter)));
}

/** Returns `write(pen, text, place)`, which shrinks text until it fits `place.width`. */
function createWriter(font) {
  // measureText is missing on the web.
  const widthOf = (text) => sumOf(font.getGlyphWidths(font.getGlyphIDs(text)), (width) => width);
  const drawable = (text) => [...text].filter((character) => canDraw(font, character)).join('');

  return (pen, wholeText, { x = MARGIN, baseline, size, width = WIDTH, tint = color.text, centred }) => {
    const text = drawable(String(wholeText)).trim();
    if (!text) return;
    font.setSize(size);
    font.setSize(size * Math.min(1, width / widthOf(text)));
    pen.text(text, centred ? x + (width - widthOf(text)) / 2 : x, baseline, font, { color: tint });
  };
}

/** The PNG of a `resultCard`, as tall as what it says. */
export function resultPng(Skia, font, { t, upper }, { title, day, tint, stats, recordsTitle, recordLines }) {
  const write = createWriter(font);
  const tileWidth = (WIDTH - (stats.length - 1) * TILE.gap) / stats.length;
  const bottom = recordLines.length > 0 ? recordBaseline(recordLines.length - 1) : TILE.top + TILE.height;
  const height = bottom + MARGIN;

  return drawPng(Skia, SIZE, height, (pen) => {
    pen.box(0, 0, SIZE, height, 0, { color: color.ground });
    pen.box(0, 0, SIZE, height, 0, { color: tint, opacity: 0.08 });
    pen.placed({ x: MARGIN + 40, y: MARGIN + 56, scale: 40 }, () => drawBell(pen, tint));
    write(pen, t('appName'), { x: MARGIN + 112, baseline: MARGIN + 68, size: 40, width: WIDTH - 112 });
    write(pen, day, { baseline: 264, size: 40, tint: color.muted });
    write(pen, isReadableIn(font, title) ? title : t('results.untitled'), { baseline: 384, size: 110, tint });
    stats.forEach(({ value, label }, index) => {
      const x = MARGIN + index * (tileWidth + TILE.gap);
      const inside = { x: x + 20, width: tileWidth - 40, centred: true };
      pen.box(x, TILE.top, tileWidth, TILE.height, 36, { color: color.inset });
      write(pen, value, { ...inside, baseline: TILE.top + 118, size: 80 });
      write(pen, upper(label), { ...inside, baseline: TILE.top + 176, size: 28, tint: color.muted });
    });
    write(pen, recordsTitle, { baseline: RECORDS.titleBaseline, size: 48, tint: color.success });
    recordLines.forEach((line, index) => write(pen, line, { baseline: recordBaseline(index), size: 40 }));
  });
}
