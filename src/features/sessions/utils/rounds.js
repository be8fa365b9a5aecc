/** How many sets each round has. Undefined where there is nothing to group: one round, or one set in each. */
export function roundSizesOf(loggedSets, roundSize) {
  if (roundSize === 1 || loggedSets <= roundSize) return undefined;
  return Array.from({ length: Math.ceil(loggedSets / roundSize) }, (_, round) =>
    Math.min(roundSize, loggedSets - round * roundSize),
  );
}

/** The indexes of a session's sets, round by round. */
export function setIndexesByRound({ sets, roundSizes = [sets.length] }) {
  const indexes = [...sets.keys()];
  return [...roundSizes.map((size) => indexes.splice(0, size)), indexes];
}
