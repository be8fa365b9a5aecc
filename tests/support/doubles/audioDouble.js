const MODE_FIELDS = [
  'interruptionMode',
  'playsInSilentMode',
  'shouldPlayInBackground',
  'shouldRouteThroughEarpiece',
];
const BEEP_MS = 600;

/** expo-audio and expo-speech, with the silent switch on and music playing. What comes out goes to `out`. */
export function createAudioDouble(platform, { app, service, out }) {
  const loops = new Set();
  let mode = {};
  let inCall = false;
  let queuedSpeech = 0;
  let cutOffBeep = null;

  const isLooping = () => [...loops].some((loop) => loop.playing);
  const isAudible = () =>
    !inCall &&
    mode.playsInSilentMode &&
    (app.isVisible() ||
      (mode.shouldPlayInBackground && (platform === 'android' ? service.running : isLooping())));

  function takeAudioSession() {
    if (inCall) throw new Error('Session activation failed');
    const isModeComplete = MODE_FIELDS.every((field) => field in mode);
    if (!isModeComplete || mode.interruptionMode !== 'mixWithOthers') out.musicStopped = true;
  }

  function createBeep(file) {
    let atStart = true;
    return {
      // iOS drops a track from the queue at its end, and only skipTo puts it back.
      seekTo: async () => void (atStart ||= platform === 'android'),
      skipTo: () => void (atStart = true),
      play() {
        takeAudioSession();
        if (atStart && isAudible()) out.note('heard', file.match(/cue_[a-z]+/)[0]);
        atStart = false;
      },
    };
  }

  function createLoop(updateInterval) {
    const listeners = new Set();
    let timer;
    const report = () => listeners.forEach((listener) => listener({ playing: loop.playing }));
    const loop = {
      playing: false,
      report,
      addListener(event, listener) {
        if (event === 'playlistStatusUpdate') listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
      play() {
        takeAudioSession();
        if (!loop.playing) timer = setInterval(report, updateInterval);
        loop.playing = true;
      },
      pause() {
        clearInterval(timer);
        loop.playing = false;
      },
      // It only leaves the module's registry, and would play on.
      destroy() {},
      release() {
        loop.pause();
        loops.delete(loop);
      },
    };
    loops.add(loop);
    return loop;
  }

  function pauseLoops() {
    for (const loop of loops) {
      loop.pause();
      loop.report();
    }
  }

  app.watchers.push((state) => {
    if (state === 'dead') {
      loops.forEach((loop) => loop.release());
      [mode, cutOffBeep] = [{}, null];
    } else if (state === 'background' && !mode.shouldPlayInBackground) {
      loops.forEach((loop) => loop.pause());
      cutOffBeep = out.log.findLast(({ kind, at }) => kind === 'heard' && Date.now() - at < BEEP_MS);
    } else if (state === 'active' && cutOffBeep) {
      out.note('heard', cutOffBeep.value);
      cutOffBeep = null;
    }
  });

  return {
    isLooping,
    unplugHeadphones: pauseLoops,
    startCall() {
      inCall = true;
      pauseLoops();
    },
    endCall({ resumes = true } = {}) {
      inCall = false;
      if (resumes) loops.forEach((loop) => loop.play());
    },
    modules: {
      'expo-audio': {
        createAudioPlayer() {
          throw new Error('A player has a MediaSession, which takes the earbuds’ buttons');
        },
        createAudioPlaylist: ({ sources: [file], loop, updateInterval }) =>
          loop === 'single' ? createLoop(updateInterval) : createBeep(file),
        setAudioModeAsync: async (wanted) => void (mode = wanted),
      },
      'expo-speech': {
        async stop() {
          if (queuedSpeech > 0) out.note('hushed');
          queuedSpeech = 0;
        },
        speak(text, { language }) {
          takeAudioSession();
          queuedSpeech += 1;
          out.mostQueuedSpeech = Math.max(out.mostQueuedSpeech, queuedSpeech);
          if (isAudible()) out.note('spoken', { text, language });
        },
      },
    },
  };
}
