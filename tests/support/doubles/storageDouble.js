const ANDROID_ROW_BYTES = 2 * 1024 * 1024;

/**
 * AsyncStorage over a Map. `fails(call, key)` makes a call reject; `writesLeft` counts down to a kill,
 * after which no write lands or answers.
 */
export function createStorageDouble(entries = {}) {
  const disk = {
    entries: new Map(Object.entries(entries)),
    fails: () => false,
    failures: 0,
    writesLeft: Infinity,
    writes: [],
    copy: () => Object.fromEntries(disk.entries),
  };

  async function call(name, key, effect) {
    await null;
    // No two messages are alike: those of iOS hold memory addresses.
    if (disk.fails(name, key)) throw new Error(`${name} failed, error ${(disk.failures += 1)}`);
    return effect();
  }

  const write = (name, key, value, effect) =>
    call(name, key, () => {
      if (disk.writesLeft <= 0) return new Promise(() => {});
      disk.writesLeft -= 1;
      disk.writes.push({ key, bytes: Buffer.byteLength(value) });
      return void effect();
    });

  disk.api = {
    getAllKeys: () => call('getAllKeys', '', () => [...disk.entries.keys()]),
    getItem: (key) =>
      call('getItem', key, () => {
        const value = disk.entries.get(key) ?? null;
        if (value?.length > ANDROID_ROW_BYTES) throw new Error('Row too big to fit into CursorWindow');
        return value;
      }),
    setItem: (key, value) => write('setItem', key, value, () => disk.entries.set(key, value)),
    removeItem: (key) => write('removeItem', key, '', () => disk.entries.delete(key)),
    multiRemove: (keys) =>
      write('multiRemove', '', '', () => keys.forEach((key) => disk.entries.delete(key))),
  };
  return disk;
}
