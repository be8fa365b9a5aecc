import { useEffect } from 'react';
import { StorageWarning, useStorageNotice } from '@/features/appData/components/StorageWarning';
import { isSettled } from '@/features/engine';
import { EndedInDoubtScreen } from '@/features/player/screens/EndedInDoubtScreen';
import { PlayerScreen } from '@/features/player/screens/PlayerScreen';
import { ResultsScreen } from '@/features/results/screens/ResultsScreen';
import { useRun } from '@/features/run/services/runStore';
import { closeResults, useOpenResults } from '@/features/sessions/services/openResults';
import { findSession, useSessions } from '@/features/sessions/services/sessionStore';

/** The modal's contents: the player, and then its results. */
export function RunRoute() {
  const run = useRun((state) => state.run);
  const resultsId = useOpenResults(({ sessionId }) => !run && sessionId);
  const storageNotice = useStorageNotice();
  const session = useSessions(({ sessions }) => resultsId && findSession(sessions, resultsId));

  // After a relaunch, the session may be damaged or unreadable.
  useEffect(() => {
    if (resultsId && !session) closeResults();
  }, [resultsId, session]);

  if (session)
    return (
      <StorageWarning>
        <ResultsScreen session={session} />
      </StorageWarning>
    );
  if (!run || isSettled(run)) return null;
  return run.phase === 'done' ? (
    <EndedInDoubtScreen run={run} />
  ) : (
    <PlayerScreen run={run} storageNotice={storageNotice} />
  );
}
