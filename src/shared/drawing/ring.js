/** A round-capped progress ring that fills a `size` square, clockwise from the top. */
export function drawRing(pen, { size, thickness, fraction, tint, track }) {
  const centre = size / 2;
  const radius = centre - thickness / 2;
  if (track) pen.circle(centre, centre, radius, { color: track, width: thickness });
  if (fraction > 0) {
    pen.arc(centre, centre, radius, -90, 360 * Math.min(fraction, 1), { color: tint, width: thickness });
  }
}
