export const sumOf = (items, valueOf) => items.reduce((sum, item) => sum + valueOf(item), 0);

export const clamp = (value, { min, max }) => Math.min(max, Math.max(min, value));
