import { countedSplitsMs } from '@/features/sessions/utils/amrapScore';

/** The rounds that this pace gives, or null before the first. A slow round under way lowers it. */
export function projectedRounds(splitsMs, elapsedMs, lengthMs) {
  const rounds = splitsMs.length;
  if (rounds === 0) return null;
  const msPerRound = Math.max(splitsMs.at(-1) / rounds, elapsedMs / (rounds + 1));
  return Math.max(rounds, Math.floor(lengthMs / msPerRound));
}

/** The record attempt's splits. One whose rounds were added afterwards is taken as evenly paced. */
export function splitsToBeat(session, lengthMs) {
  const splits = countedSplitsMs(session);
  if (splits.length === session.rounds) return splits;
  return Array.from({ length: session.rounds }, (_, index) => ((index + 1) * lengthMs) / session.rounds);
}

/** Seconds ahead of the record (behind if negative); Infinity once it is beaten; null with nothing to compare. */
export function leadSeconds(splitsMs, elapsedMs, recordSplitsMs) {
  const rounds = splitsMs.length;
  if (rounds > recordSplitsMs.length) return Infinity;
  const atLastRound = rounds > 0 ? recordSplitsMs[rounds - 1] - splitsMs.at(-1) : Infinity;
  // Once the record's next round is overdue, the gap grows with the clock.
  const overdue = elapsedMs > recordSplitsMs[rounds] ? recordSplitsMs[rounds] - elapsedMs : Infinity;
  const leadMs = Math.min(atLastRound, overdue);
  return leadMs === Infinity ? null : Math.round(leadMs / 1000) || 0;
}
