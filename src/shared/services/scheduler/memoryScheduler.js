/**
 * The scheduler interface, kept in memory. The web build uses it, since a page cannot schedule alerts.
 *
 * - `when` is `{ at }` in epoch ms, `{ weekday, time }` to repeat weekly (1 is Monday; `HH:mm`), or null for now.
 * - `content` is `{ title, body, channel, sound?, vibration?, urgent?, passive?, controls? }`. `channel` is
 *   `{ id, name }`, and `controls` is `{ buttons: [{ type, title }], target, opensApp }`.
 * - `onButtonPress` is told the button's `type` and its notification's `target`.
 * - The system delays a notification that is scheduled less than `minLeadMs` ahead.
 * - A permission is 'granted', 'undetermined', 'denied' or 'unavailable'.
 */
export function createMemoryScheduler(permission = 'unavailable') {
  const pending = new Map();
  return {
    pending,
    permission: async () => permission,
    requestPermission: async () => permission,
    async schedule(id, when, content) {
      if (permission !== 'granted') return 'denied';
      pending.set(id, { when, content });
      return 'scheduled';
    },
    cancel: async (id) => void pending.delete(id),
    cancelAll: async () => pending.clear(),
    pendingIds: async () => [...pending.keys()],
    dismissDelivered: async () => {},
    silenceInForeground: () => {},
    onButtonPress: () => {},
    minLeadMs: 0,
  };
}
