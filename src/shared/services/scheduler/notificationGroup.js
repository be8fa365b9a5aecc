import { quietly } from '../problems';

/**
 * Keeps the pending notifications whose ids start with `prefix` equal to a wanted list, and leaves all
 * others alone. Calls run one at a time, so a slow schedule cannot land after its cancel, and a newer list
 * takes over from an older one halfway. A failure is logged and never thrown. `contentOf` is for a
 * group that words each notification only when its turn comes.
 */
export function createNotificationGroup(scheduler, prefix, contentOf = ({ content }) => content) {
  let queue = Promise.resolve();
  let latest;
  // Id → the `at` and `description` that it was scheduled with, where these are known.
  const scheduled = new Map();

  // Scheduling it again this close to its time would make it late, or make it come twice.
  const isTooCloseToMove = (id, when) =>
    scheduled.has(id) &&
    Math.min(scheduled.get(id).at ?? Infinity, when.at) - Date.now() <= scheduler.minLeadMs;

  async function reconcile(wanted, isSpared) {
    if (wanted !== latest) return true;
    const wantedById = new Map(wanted.map((notification) => [prefix + notification.id, notification]));
    const pending = (await scheduler.pendingIds()).filter((id) => id.startsWith(prefix));
    // Cancelling first keeps the total within what iOS allows.
    const stale = pending.filter((id) => !wantedById.has(id) && !isSpared?.(id.slice(prefix.length)));
    await Promise.all(stale.map((id) => quietly(prefix, () => scheduler.cancel(id))));
    for (const id of pending) if (!scheduled.has(id)) scheduled.set(id, {});
    for (const id of scheduled.keys()) if (!wantedById.has(id)) scheduled.delete(id);

    let worked = true;
    for (const [id, notification] of wantedById) {
      if (wanted !== latest) break;
      const [when, content] = [notification.when, contentOf(notification)];
      const description = JSON.stringify([when, content]);
      const isInPlace = pending.includes(id) && scheduled.get(id).description === description;
      if (isInPlace || isTooCloseToMove(id, when)) continue;
      const outcome = await quietly(prefix, () => scheduler.schedule(id, when, content));
      if (outcome === 'denied') break;
      if (outcome === 'scheduled') scheduled.set(id, { at: when.at, description });
      worked &&= outcome !== undefined;
    }
    return worked;
  }

  return {
    /**
     * `wanted` is a list of `{ id, when, content }`, the most pressing first. An id that `isSpared` is not
     * cancelled. Truthy unless a call failed.
     */
    sync(wanted, isSpared) {
      latest = wanted;
      queue = queue.then(() => quietly(prefix, () => reconcile(wanted, isSpared)));
      return queue;
    },
    /** `{ at? }` if the system was given this notification. `at` is unknown for one from before this launch. */
    find: (id) => scheduled.get(prefix + id),
    /** Ahead of the queue. */
    cancelNow: (id) => quietly(prefix, () => scheduler.cancel(prefix + id)),
    /** For when the clock or the zone may have changed. */
    rescheduleOnNextSync() {
      for (const [id, { at }] of scheduled) scheduled.set(id, { at });
    },
  };
}
