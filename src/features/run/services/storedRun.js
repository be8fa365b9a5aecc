import { endWhereLastSeen } from '@/features/engine';
import { KEY } from '@/storage/keyRegistry';
import { keepAsSession } from './runEnding';
import { forgetStoredRuns, readRuns } from './runStorage';
import { NO_RUN, useRun } from './runStore';

// A run whose key could not be read or cleared in time, and after which another began.
const putAway = ({ run, seenAt }) => keepAsSession(endWhereLastSeen({ ...run, seenAt }));

export const storedRun = {
  keys: [KEY.run, KEY.runSeen],
  // There may be runs under keys that could not be listed before.
  isRead: () => false,
  async load(allKeys) {
    const found = await readRuns(allKeys);
    const { run } = useRun.getState();
    if (!run && found.length > 0) useRun.setState({ ...found.pop(), wasClosed: true });
    found.filter((other) => other.run.sessionId !== run?.sessionId).forEach(putAway);
  },
  forget() {
    forgetStoredRuns();
    useRun.setState(NO_RUN);
  },
};
