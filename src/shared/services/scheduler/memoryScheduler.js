/**
 * The scheduler interface, kept in memory. The web build uses it, since a page cannot schedule alerts.
 *
 * - `when` is `{ at }` in epoch ms, or `{ weekday, time }` to repeat weekly (1 is Monday; `HH:mm`).
 * - `content` is `{ title, body, channel, sound?, vibration?, urgent? }`; `channel` is `{ id, name }`.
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
  };
}
