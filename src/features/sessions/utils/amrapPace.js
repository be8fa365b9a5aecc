/** The rounds that this pace gives, or null before the first. A slow round under way lowers it. */
export function projectedRounds(splitsMs, elapsedMs, lengthMs) {
  const rounds = splitsMs.length;
  if (rounds === 0) return null;
  const msPerRound = Math.max(splitsMs.at(-1) / rounds, elapsedMs / (rounds + 1));
  return Math.max(rounds, Math.floor(lengthMs / msPerRound));
}

/** The best attempt's splits. Rounds that were added afterwards share the time after its last tap evenly. */
export function splitsToBeat(attempt, lengthMs) {
  const tapped = attempt.splitsMs;
  const added = attempt.rounds - tapped.length;
  const from = tapped.at(-1) ?? 0;
  return [
    ...tapped,
    ...Array.from({ length: added }, (_, index) =>
      Math.round(from + ((index + 1) * (lengthMs - from)) / added),
    ),
  ];
}

/** Seconds ahead of the record (behind if negative); Infinity once it is beaten; null with nothing to compare. */
export function leadSeconds(splitsMs, elapsedMs, recordSplitsMs) {
  const rounds = splitsMs.length;
  if (!recordSplitsMs) return null;
  if (rounds > recordSplitsMs.length) return Infinity;
  const atLastRound = rounds > 0 ? recordSplitsMs[rounds - 1] - splitsMs.at(-1) : Infinity;
  // Once the record's next round is overdue, the gap grows with the clock.
  const overdue = elapsedMs > recordSplitsMs[rounds] ? recordSplitsMs[rounds] - elapsedMs : Infinity;
  const leadMs = Math.min(atLastRound, overdue);
  return leadMs === Infinity ? null : Math.round(leadMs / 1000) || 0;
}
