import { PlayerScreen } from '@/features/player/screens/PlayerScreen';
import { ResultsScreen } from '@/features/results/screens/ResultsScreen';
import { useRun } from '@/features/run/services/runStore';

/** The modal's contents: the player, and then its results. */
export function RunRoute() {
  const run = useRun((state) => state.run);
  const resultsId = useRun((state) => state.resultsId);
  if (resultsId) return <ResultsScreen sessionId={resultsId} />;
  return run && run.phase !== 'done' && <PlayerScreen run={run} />;
}
