/** The indexes of a section's sets, round by round. */
export function setIndexesByRound({ sets, roundSizes = [sets.length] }) {
  const indexes = [...sets.keys()];
  return [...roundSizes.map((size) => indexes.splice(0, size)), indexes];
}
