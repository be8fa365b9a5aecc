// Writes build/poses.png: each figure's still and key poses, in the box that the guide gives it.
// `npm run poses -- snatch clean` draws only those, with the frames between their key poses.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { FIGURES } from '@/features/guide/constants/poses';
import { drawFigure, figureHeight } from '@/features/guide/utils/drawFigure';
import { drawPng } from '@/shared/drawing/pen';
import { color } from '@/shared/theme/tokens';
import { loadNodeSkia } from './nodeSkia';

const CELL = 150;
const COLUMNS = 12;
const FONT_FILE = require.resolve('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf');

const chosenIds = process.argv.slice(2);
const [ids, offsets] = chosenIds.length > 0 ? [chosenIds, [0, 0.5]] : [Object.keys(FIGURES), [0]];

const cells = ids.flatMap((id) => {
  const figure = FIGURES[id];
  const positions = figure.poses.flatMap((_, pose) => offsets.map((offset) => pose + offset));
  return [null, ...positions].map((position) => ({ label: position === null ? id : '', figure, position }));
});

loadNodeSkia().then((Skia) => {
  const font = Skia.Font(
    Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(readFileSync(FONT_FILE))),
    14,
  );
  const [width, height] = [COLUMNS * CELL, Math.ceil(cells.length / COLUMNS) * CELL];
  const png = drawPng(Skia, width, height, (pen) => {
    pen.box(0, 0, width, height, 0, { color: color.card });
    cells.forEach(({ label, figure, position }, index) =>
      pen.placed({ x: (index % COLUMNS) * CELL, y: Math.floor(index / COLUMNS) * CELL }, () => {
        const box = figureHeight(figure, CELL);
        pen.box(0, CELL - box, CELL - 1, box, 0, { color: color.border });
        drawFigure(pen, figure, position, { size: CELL });
        if (label) pen.text(label, 4, 16, font, { color: color.success });
      }),
    );
  });
  mkdirSync('build', { recursive: true });
  writeFileSync('build/poses.png', png);
});
