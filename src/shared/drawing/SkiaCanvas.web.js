import { useCallback, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { logProblem } from '../services/problems';
import { loadSkia } from './loadSkia';
import { drawWith } from './pen';
import { useFrames } from './useFrames';

const MAX_DENSITY = 2;

// Skia rasterises in software here: browsers limit WebGL contexts, and some have none.
function paintCanvas(Skia, element, density, draw) {
  const surface = Skia.Surface.Make(element.width, element.height);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  canvas.scale(density, density);
  drawWith(Skia, canvas, draw);
  const image = surface.makeImageSnapshot();
  const pixels = new Uint8ClampedArray(image.readPixels().buffer);
  element.getContext('2d').putImageData(new ImageData(pixels, element.width), 0, 0);
  image.dispose();
  surface.dispose();
}

export function SkiaCanvas({ width, height, draw, durationMs, style }) {
  const element = useRef(null);
  const [Skia, setSkia] = useState(null);
  const density = Math.min(window.devicePixelRatio, MAX_DENSITY);

  useEffect(() => {
    loadSkia().then(setSkia, (error) => logProblem('drawing', error));
  }, []);

  const paint = useCallback(
    (elapsedMs) => {
      if (Skia && element.current && width >= 1 && height >= 1)
        paintCanvas(Skia, element.current, density, (pen) => draw(pen, elapsedMs));
    },
    [Skia, width, height, density, draw],
  );
  useFrames(paint, durationMs);

  return (
    <View style={style} aria-hidden>
      <canvas ref={element} width={width * density} height={height * density} style={{ width, height }} />
    </View>
  );
}
