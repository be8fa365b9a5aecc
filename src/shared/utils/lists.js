export const sumOf = (items, valueOf) => items.reduce((sum, item) => sum + valueOf(item), 0);

export const clamp = (value, { min, max }) => Math.min(max, Math.max(min, value));

/** Joins the parts of a detail line, leaving out those that are absent. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');
