import { readFileSync } from 'node:fs';

/** How long after `play()` a playlist first reports. */
const LATENCY_MS = 20;

const MPEG_2_KBITS = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];
const lengths = {};

function measure(file) {
  const bytes = readFileSync(file);
  if (file.endsWith('.mp3')) return (8 * bytes.length) / MPEG_2_KBITS[bytes[2] >> 4];
  return Math.round((1000 * bytes.readUInt32LE(40)) / bytes.readUInt32LE(28));
}

export const lengthMsOf = (file) => (lengths[file] ??= measure(file));

/**
 * One of expo-audio's playlists. Once it has failed it never plays again: Android reports the error, and iOS
 * says nothing. `session` is the audio double's side of it.
 */
export function createPlaylistDouble(platform, { sources: [file], loop, updateInterval = 500 }, session) {
  const listeners = new Set();
  const name = loop === 'single' ? null : file.match(/cue_[a-z]+/)[0];
  let timers = [];
  let [atStart, failed, released] = [true, false, false];

  const report = (fields) =>
    [...listeners].forEach((listener) =>
      listener({ playing: double.playing, didJustFinish: false, ...fields }),
    );

  function halt() {
    timers.forEach((cancel) => cancel());
    [timers, double.playing] = [[], false];
  }

  function after(ms, effect) {
    const timer = setTimeout(effect, ms);
    timers.push(() => clearTimeout(timer));
  }

  function finish() {
    halt();
    report({ didJustFinish: true });
  }

  function play() {
    if (released) throw new Error('Cannot use a shared object that was already released');
    if (!session.admits(double) || failed || double.playing || (name && !atStart)) return;
    [atStart, double.playing] = [false, true];
    if (name) {
      session.sound(name);
      after(LATENCY_MS, report);
      after(lengthMsOf(file), finish);
    } else {
      const timer = setInterval(report, Math.max(updateInterval, session.beatMs()));
      timers.push(() => clearInterval(timer));
    }
  }

  const double = {
    /** The cue's sound, or null for a loop. */
    name,
    file,
    playing: false,
    interrupt() {
      halt();
      report();
    },
    fail() {
      halt();
      failed = true;
      if (platform === 'android') after(LATENCY_MS, () => report({ error: { message: 'Source error' } }));
    },
    api: {
      addListener(event, listener) {
        if (event === 'playlistStatusUpdate') listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
      // iOS drops a track from the queue at its end, and only skipTo puts it back.
      seekTo: async () => void (atStart ||= platform === 'android'),
      skipTo() {
        if (!failed) halt();
        atStart = true;
      },
      play,
      pause: () => void (double.playing && halt()),
      // It only leaves the module's registry, and would play on.
      destroy() {},
      release() {
        halt();
        released = true;
        listeners.clear();
        session.forget(double);
      },
    },
  };
  return double;
}
