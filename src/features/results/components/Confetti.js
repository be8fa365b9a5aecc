import { useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Drawing } from '@/shared/drawing/Drawing';
import { useIsWithin } from '@/shared/hooks/useIsWithin';
import { accent } from '@/shared/theme';

const DURATION_MS = 2_400;
const PIECE_COUNT = 60;
const COLOURS = Object.values(accent);

const scatter = () =>
  Array.from({ length: PIECE_COUNT }, (_, index) => ({
    x: Math.random(),
    lift: Math.random(),
    spin: Math.random() * 2 - 1,
    color: COLOURS[index % COLOURS.length],
  }));

function drawPieces(pen, pieces, { width, height }, progress) {
  for (const { x, lift, spin, color } of pieces) {
    const place = {
      x: x * width + 24 * Math.sin(6 * progress * spin),
      y: height * (1.5 * progress - 0.7 * lift),
      degrees: 900 * spin * progress,
    };
    const opacity = Math.max(0, Math.min(1, (4 * (height - place.y)) / height, 5 * (1 - progress)));
    pen.placed(place, () => pen.box(-5, -3, 10, 6, 1, { color, opacity }));
  }
}

export function Confetti() {
  const window = useWindowDimensions();
  const [pieces] = useState(scatter);
  const [width, height] = [window.width, Math.round(window.height / 2)];
  const draw = useCallback(
    (pen, elapsedMs) => drawPieces(pen, pieces, { width, height }, elapsedMs / DURATION_MS),
    [pieces, width, height],
  );
  const falling = useIsWithin(DURATION_MS);
  return (
    falling && (
      <Drawing
        width={width}
        height={height}
        draw={draw}
        durationMs={DURATION_MS}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}
