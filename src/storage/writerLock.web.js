// Tabs share the storage but not their stores, so a second writer would erase what the first had saved.
import { stopWriting } from './writing';

const LOCK = 'kettlebell-timer-writer';
// After a reload, the page before may take a moment to let go.
const HAND_OVER_MS = 500;

let isHeld = false;

const request = (options) =>
  new Promise((resolve) => {
    function hold(lock) {
      isHeld = Boolean(lock);
      resolve(isHeld);
      return isHeld && new Promise(() => {});
    }
    function onRefusedOrTaken() {
      resolve(false);
      if (!isHeld) return;
      stopWriting();
      window.location.reload();
    }
    navigator.locks.request(LOCK, options, hold).catch(onRefusedOrTaken);
  });

/** Resolves to false if another tab is the writer. */
export const becomeOnlyWriter = async () =>
  isHeld || (await request({ ifAvailable: true })) || request({ signal: AbortSignal.timeout(HAND_OVER_MS) });

export const takeOverWriting = () => request({ steal: true });
