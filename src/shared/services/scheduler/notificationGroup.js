import { quietly } from '../problems';

/**
 * Keeps the pending notifications whose ids start with `prefix` equal to a wanted list, and leaves all
 * others alone. Calls run one at a time, so a slow schedule cannot land after its cancel, and a newer list
 * takes over from an older one halfway. A failure is logged and never thrown.
 */
export function createNotificationGroup(scheduler, prefix) {
  let queue = Promise.resolve();
  let latest;
  // Id → what it was scheduled with. A pending id that is not here, or differs, is scheduled again.
  let scheduled = new Map();

  const describe = ({ when, content }) => JSON.stringify([when, content]);

  async function reconcile(wanted) {
    if (wanted !== latest) return;
    const wantedById = new Map(wanted.map((notification) => [prefix + notification.id, notification]));
    const pending = new Set((await scheduler.pendingIds()).filter((id) => id.startsWith(prefix)));
    const stale = [...pending].filter((id) => !wantedById.has(id));
    // Cancelling first keeps the total within what iOS allows.
    await Promise.all(stale.map((id) => quietly(prefix, () => scheduler.cancel(id))));
    const kept = new Map([...scheduled].filter(([id]) => pending.has(id) && wantedById.has(id)));
    scheduled = kept;

    for (const [id, notification] of wantedById) {
      if (wanted !== latest) return;
      if (kept.get(id) === describe(notification)) continue;
      const outcome = await quietly(prefix, () =>
        scheduler.schedule(id, notification.when, notification.content),
      );
      if (outcome === 'denied') return;
      if (outcome === 'scheduled') kept.set(id, describe(notification));
    }
  }

  return {
    /** `wanted` is a list of `{ id, when, content }`, the most pressing first. */
    sync(wanted) {
      latest = wanted;
      queue = queue.then(() => quietly(prefix, () => reconcile(wanted)));
      return queue;
    },
    /** Has the next sync schedule everything anew, for when the clock or the zone may have changed. */
    distrust() {
      scheduled = new Map();
    },
  };
}
