const ANDROID_ROW_BYTES = 2 * 1024 * 1024;

/**
 * AsyncStorage over a Map. `fails(call, key)` makes a call reject, and `delayMs(call, key)` late or, with Infinity, hung.
 * `writesLeft` counts down to a kill,
 * after which no write lands or answers.
 */
export function createStorageDouble(entries = {}) {
  const disk = {
    entries: new Map(Object.entries(entries)),
    fails: () => false,
    delayMs: () => 0,
    /** Raised by a kill, which no call outlives. */
    generation: 0,
    reads: [],
    failures: 0,
    writesLeft: Infinity,
    writes: [],
    copy: () => Object.fromEntries(disk.entries),
  };

  async function call(name, key, effect) {
    const { generation } = disk;
    const delayMs = disk.delayMs(name, key);
    await (delayMs > 0 ? new Promise((resolve) => delayMs < Infinity && setTimeout(resolve, delayMs)) : null);
    if (generation !== disk.generation) return new Promise(() => {});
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
        if (Buffer.byteLength(value ?? '') > ANDROID_ROW_BYTES)
          throw new Error('Row too big to fit into CursorWindow');
        disk.reads.push({ key, bytes: value?.length ?? 0 });
        return value;
      }),
    setItem: (key, value) => write('setItem', key, value, () => disk.entries.set(key, value)),
    removeItem: (key) => write('removeItem', key, '', () => disk.entries.delete(key)),
    multiRemove: (keys) =>
      write('multiRemove', '', '', () => keys.forEach((key) => disk.entries.delete(key))),
  };
  return disk;
}
