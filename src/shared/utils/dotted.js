/** Joins the parts of a detail line, leaving out those that are absent. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');
