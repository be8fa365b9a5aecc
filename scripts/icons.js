// Writes assets/images: a kettlebell inside a timer's ring.
import { mkdirSync, writeFileSync } from 'node:fs';
import { drawBell } from '@/shared/drawing/bell';
import { drawPng } from '@/shared/drawing/pen';
import { drawRing } from '@/shared/drawing/ring';
import { color } from '@/shared/theme/tokens';
import { loadNodeSkia } from './nodeSkia';

const FOLDER = 'assets/images';

// `share` is the mark's part of the side. Android masks all but the middle 61% of an adaptive icon.
const IMAGES = {
  icon: { size: 1024, share: 0.76, ground: color.work, track: color.workInset },
  'adaptive-icon': { size: 1024, share: 0.54, track: color.workInset },
  'monochrome-icon': { size: 1024, share: 0.54 },
  splash: { size: 512, share: 0.64, tint: color.work, track: color.border },
  'notification-icon': { size: 96, share: 0.92 },
  favicon: { size: 64, share: 0.86, ground: color.work, track: color.workInset },
};

function drawMark(pen, { size, share, ground, tint = color.onWork, track }) {
  const side = size * share;
  const margin = (size - side) / 2;
  if (ground) pen.box(0, 0, size, size, 0, { color: ground });
  pen.placed({ x: margin, y: margin }, () => {
    drawRing(pen, { size: side, thickness: side / 12, fraction: 0.75, tint, track });
    pen.placed({ x: side / 2, y: side * 0.58, scale: side * 0.2 }, () => drawBell(pen, color.onWork));
  });
}

loadNodeSkia().then((Skia) => {
  mkdirSync(FOLDER, { recursive: true });
  for (const [name, image] of Object.entries(IMAGES)) {
    writeFileSync(
      `${FOLDER}/${name}.png`,
      drawPng(Skia, image.size, image.size, (pen) => drawMark(pen, image)),
    );
  }
});
