import { useMemo } from 'react';
import { drawWith } from './pen';
import { createPicture, Skia, SkiaPictureView } from './phoneSkia';

/** Shows `draw(pen)`, and redraws when `draw` changes. It is decoration: the caller gives the label. */
export function Drawing({ width, height, draw, style }) {
  const picture = useMemo(
    () => createPicture((canvas) => drawWith(Skia, canvas, draw), { width, height }),
    [width, height, draw],
  );
  return <SkiaPictureView picture={picture} style={[{ width, height, pointerEvents: 'none' }, style]} />;
}
