import { create } from 'zustand';

/** What the trainee is told about storage: the keys that could not be read, and those not yet written. */
export const useStorageHealth = create(() => ({ unreadable: [], unsaved: [] }));

/** A call that takes longer than this counts as failed. */
export const PATIENCE_MS = 5_000;

export const useIsUnreadable = (...keys) =>
  useStorageHealth(({ unreadable }) => keys.some((key) => unreadable.includes(key)));

export function markKey(list, key, marked) {
  const keys = useStorageHealth.getState()[list];
  if (keys.includes(key) === marked) return;
  useStorageHealth.setState({ [list]: marked ? [...keys, key] : keys.filter((other) => other !== key) });
}

export const isUnsaved = (key) => useStorageHealth.getState().unsaved.includes(key);
