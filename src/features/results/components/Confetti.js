import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Drawing } from '@/shared/drawing/Drawing';
import { useAnimationTime } from '@/shared/hooks/useAnimationTime';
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

export function Confetti() {
  const window = useWindowDimensions();
  const [pieces] = useState(scatter);
  const progress = useAnimationTime(true, DURATION_MS) / DURATION_MS;
  if (progress >= 1) return null;
  const width = window.width;
  const height = Math.round(window.height / 2);

  function draw(pen) {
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

  return <Drawing width={width} height={height} draw={draw} style={StyleSheet.absoluteFill} />;
}
