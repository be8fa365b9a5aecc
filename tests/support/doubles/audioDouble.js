import { createPlaylistDouble } from './playlistDouble';

const MODE_FIELDS = [
  'interruptionMode',
  'playsInSilentMode',
  'shouldPlayInBackground',
  'shouldRouteThroughEarpiece',
];
const IOS_SUSPENDS_AFTER_MS = 700;

/** expo-audio, with the silent switch on and music playing. What comes out goes to `out`. */
export function createAudioDouble(platform, { app, service, out }) {
  const playlists = new Set();
  let mode = {};
  let inCall = false;
  let interrupted = [];
  let cutOff = [];

  const playing = () => [...playlists].filter((playlist) => playlist.playing);
  const isLooping = () => playing().some(({ name }) => !name);
  const isAudible = () =>
    !inCall &&
    mode.playsInSilentMode &&
    (app.isVisible() ||
      (mode.shouldPlayInBackground && (platform === 'android' ? service.running : isLooping())));

  function takeSession() {
    if (inCall) throw new Error('Session activation failed');
    const isModeComplete = MODE_FIELDS.every((field) => field in mode);
    if (!isModeComplete || mode.interruptionMode !== 'mixWithOthers') out.musicStopped = true;
  }

  const session = {
    admits(playlist) {
      takeSession();
      if (audio.failsOnPlay(playlist.name)) playlist.fail();
      if (playlist.name || audio.ignoredLoopPlays === 0) return true;
      audio.ignoredLoopPlays -= 1;
      return false;
    },
    sound: (name) => isAudible() && out.note('heard', name),
    beatMs: () => audio.beatMs,
    forget: (playlist) => playlists.delete(playlist),
  };

  // On Android a player that mixes takes no audio focus, so nothing pauses it.
  function interrupt() {
    if (platform === 'android') return [];
    const paused = playing();
    app.runsUntil = Date.now() + IOS_SUSPENDS_AFTER_MS;
    paused.forEach((playlist) => playlist.interrupt());
    return paused;
  }

  app.watchers.push((state) => {
    if (state === 'dead') {
      playlists.forEach(({ api }) => api.release());
      [mode, cutOff] = [{}, []];
    } else if (state === 'background' && !mode.shouldPlayInBackground) {
      cutOff = playing();
      cutOff.forEach(({ api }) => api.pause());
    } else if (state === 'active') {
      for (const { name } of cutOff.splice(0)) if (name) out.note('heard', name);
    }
  });

  const audio = {
    isLooping,
    isAudible,
    takeSession,
    sounding: () => playing().flatMap(({ name }) => name ?? []),
    loopFile: () => playing().find(({ name }) => !name).file,
    /** A busy phone reports less often than it was asked to. */
    beatMs: 0,
    playlistCount: () => playlists.size,
    /** Asked with a cue's sound, or with null for the loop. */
    failsOnPlay: () => false,
    /** While its route changes, iOS takes a `play()` and does nothing. */
    ignoredLoopPlays: 0,
    failPlayers: (which = () => true) =>
      [...playlists].filter(({ name }) => which(name)).forEach((playlist) => playlist.fail()),
    /** Puts the loop's reports out of step with whatever began with it. */
    restartLoop() {
      for (const { api } of playing().filter(({ name }) => !name))
        [api.pause, api.play].forEach((call) => call());
    },
    unplugHeadphones: interrupt,
    startCall() {
      inCall = platform === 'ios';
      interrupted = [...interrupted, ...interrupt()];
    },
    endCall({ resumes = true } = {}) {
      inCall = false;
      for (const playlist of interrupted.splice(0))
        if (resumes && !playlist.name && playlists.has(playlist)) playlist.api.play();
    },
    module: {
      createAudioPlayer() {
        throw new Error('A player has a MediaSession, which takes the earbuds’ buttons');
      },
      createAudioPlaylist(options) {
        const playlist = createPlaylistDouble(platform, options, session);
        playlists.add(playlist);
        return playlist.api;
      },
      setAudioModeAsync: async (wanted) => void (mode = wanted),
    },
  };
  return audio;
}
