/** The different weights among sets or steps, lightest first. */
export const weightsOf = (sets) => [...new Set(sets.flatMap(({ kg }) => kg ?? []))].sort((a, b) => a - b);
