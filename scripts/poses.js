// Writes build/poses.png: every key pose of the form guide, and the frame halfway to the second.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { FIGURES } from '@/features/guide/constants/poses';
import { drawFigure } from '@/features/guide/utils/drawFigure';
import { drawPng } from '@/shared/drawing/pen';
import { color } from '@/shared/theme/tokens';
import { loadNodeSkia } from './nodeSkia';

const CELL = 150;
const COLUMNS = 12;
const FONT_FILE = require.resolve('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf');

const cells = Object.entries(FIGURES).flatMap(([id, figure]) =>
  [0.5, ...figure.poses.keys()]
    .sort()
    .map((position) => ({ label: position === 0 ? id : '', figure, position })),
);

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
        drawFigure(pen, figure, position, CELL);
        if (label) pen.text(label, 4, 16, font, { color: color.success });
      }),
    );
  });
  mkdirSync('build', { recursive: true });
  writeFileSync('build/poses.png', png);
});
