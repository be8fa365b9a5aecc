const FILL = 0;
const STROKE = 1;
const ROUND = 1;

/**
 * Draws shapes on a Skia canvas. An `ink` is `{ color, width?, opacity? }`: a width strokes, none fills.
 * The pen frees every Skia object that it makes, because CanvasKit has no garbage collector.
 */
export function drawWith(Skia, canvas, draw) {
  const paint = Skia.Paint();
  paint.setStrokeCap(ROUND);
  paint.setStrokeJoin(ROUND);

  const paintFor = ({ color, width, opacity = 1 }) => {
    paint.setColor(Skia.Color(color));
    paint.setAlphaf(opacity);
    paint.setStyle(width ? STROKE : FILL);
    paint.setStrokeWidth(width ?? 0);
    return paint;
  };

  draw({
    line: (x1, y1, x2, y2, ink) => canvas.drawLine(x1, y1, x2, y2, paintFor(ink)),
    circle: (x, y, radius, ink) => canvas.drawCircle(x, y, radius, paintFor(ink)),
    /** Degrees run clockwise from three o'clock. */
    arc(x, y, radius, start, sweep, ink) {
      const oval = { x: x - radius, y: y - radius, width: radius * 2, height: radius * 2 };
      canvas.drawArc(oval, start, sweep, false, paintFor(ink));
    },
    box(x, y, width, height, radius, ink) {
      canvas.drawRRect({ rect: { x, y, width, height }, rx: radius, ry: radius }, paintFor(ink));
    },
    path(svgPath, ink) {
      const path = Skia.Path.MakeFromSVGString(svgPath);
      canvas.drawPath(path, paintFor(ink));
      path.dispose();
    },
    text: (text, x, baseline, font, ink) => canvas.drawText(text, x, baseline, paintFor(ink), font),
    /** Runs `drawInside` with the origin moved to (x, y), then turned and scaled. */
    placed({ x = 0, y = 0, degrees = 0, scale = 1 }, drawInside) {
      canvas.save();
      canvas.translate(x, y);
      canvas.rotate(degrees, 0, 0);
      canvas.scale(scale, scale);
      drawInside();
      canvas.restore();
    },
  });
  paint.dispose();
}

/** Draws offscreen and returns the bytes of a PNG. */
export function drawPng(Skia, width, height, draw) {
  const surface = Skia.Surface.Make(width, height);
  drawWith(Skia, surface.getCanvas(), draw);
  surface.flush();
  const image = surface.makeImageSnapshot();
  const png = image.encodeToBytes();
  image.dispose();
  surface.dispose();
  return png;
}
