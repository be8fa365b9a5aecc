import { Canvas, createPicture, Picture, Skia } from '@shopify/react-native-skia';
import { useCallback } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { drawWith } from './pen';
import { useFrames } from './useFrames';

const blankPicture = () => createPicture(() => {});

export function SkiaCanvas({ width, height, draw, durationMs, style }) {
  const picture = useSharedValue(blankPicture);
  const paint = useCallback(
    (elapsedMs) =>
      picture.set(
        createPicture((canvas) => drawWith(Skia, canvas, (pen) => draw(pen, elapsedMs)), { width, height }),
      ),
    [picture, width, height, draw],
  );
  useFrames(paint, durationMs);
  return (
    <Canvas style={style}>
      <Picture picture={picture} />
    </Canvas>
  );
}
