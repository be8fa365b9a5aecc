export const sumOf = (items, valueOf) => items.reduce((sum, item) => sum + valueOf(item), 0);

export const clamp = (value, { min, max }) => Math.min(max, Math.max(min, value));

export function median(values) {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}
