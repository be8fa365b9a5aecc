import { deactivateKeepAwake, useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

const TAG = 'player';

/** Android keeps a tag past its Activity, and while it holds one it leaves a new window alone. */
export function useScreenAwake() {
  useEffect(() => {
    // A browser rejects for a tag that it does not hold, which is the usual case.
    deactivateKeepAwake(TAG).catch(() => {});
  }, []);
  useKeepAwake(TAG, { suppressDeactivateWarnings: true });
}
