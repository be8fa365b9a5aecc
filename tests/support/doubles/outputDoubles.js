import { readFileSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';

const AUDIO_MODE_FIELDS = [
  'interruptionMode',
  'playsInSilentMode',
  'shouldPlayInBackground',
  'shouldRouteThroughEarpiece',
];

/** Sound, speech, touch, sharing and the widget: what came out of the phone, and the modules that feed it. */
export function createOutputDoubles(platform) {
  const out = {
    heard: [],
    spoken: [],
    haptics: [],
    vibrations: [],
    announced: [],
    shared: [],
    widget: null,
    awake: 0,
    musicStopped: false,
    mostQueuedSpeech: 0,
    /** Module names whose calls throw. */
    broken: [],
  };
  const files = new Map();
  let audioMode = {};
  let queuedSpeech = 0;

  const guarded = (name, calls) =>
    Object.fromEntries(
      Object.entries(calls).map(([call, effect]) => [
        call,
        (...args) => {
          if (out.broken.includes(name)) throw new Error(`${name} is broken`);
          return effect(...args);
        },
      ]),
    );

  function takeAudioSession() {
    const isModeWhole = AUDIO_MODE_FIELDS.every((field) => field in audioMode);
    if (!isModeWhole || audioMode.interruptionMode !== 'mixWithOthers') out.musicStopped = true;
  }

  function createAudioPlayer(file) {
    let atStart = true;
    return {
      seekTo: async (seconds) => void (atStart = seconds === 0),
      play() {
        takeAudioSession();
        // play() never rewinds, and the silent switch is on.
        if (atStart && audioMode.playsInSilentMode) out.heard.push(file.match(/cue_[a-z]+/)[0]);
        atStart = false;
      },
    };
  }

  // Skia reads its font through fetch here, and nothing but a local file can be fetched.
  out.fetchFile = async (uri) => ({
    arrayBuffer: async () => new Uint8Array(readFileSync(fileURLToPath(uri))).buffer,
  });

  out.modules = {
    'expo-audio': guarded('expo-audio', {
      createAudioPlayer,
      setAudioModeAsync: async (mode) => void (audioMode = mode),
    }),
    'expo-speech': guarded('expo-speech', {
      stop: async () => void (queuedSpeech = 0),
      speak(text, { language }) {
        takeAudioSession();
        queuedSpeech += 1;
        out.mostQueuedSpeech = Math.max(out.mostQueuedSpeech, queuedSpeech);
        out.spoken.push({ text, language });
      },
    }),
    'expo-haptics': {
      ImpactFeedbackStyle: { Light: 'light', Heavy: 'heavy' },
      ...guarded('expo-haptics', { impactAsync: async (style) => void out.haptics.push(style) }),
    },
    'expo-sharing': guarded('expo-sharing', {
      shareAsync: async (uri, { mimeType }) => void out.shared.push({ mimeType, bytes: files.get(uri) }),
    }),
    'expo-file-system': {
      Paths: { cache: 'file:///cache' },
      File: function File(folder, name) {
        this.uri = `${folder}/${name}`;
        this.create = ({ overwrite } = {}) => {
          if (files.has(this.uri) && !overwrite) throw new Error('The file exists');
        };
        this.write = (bytes) => void files.set(this.uri, Buffer.from(bytes));
      },
    },
    'expo-asset': {
      Asset: {
        fromModule: (file) => ({
          downloadAsync: async () => ({ localUri: pathToFileURL(file).href }),
        }),
      },
    },
    '@bittingz/expo-widgets': guarded('@bittingz/expo-widgets', {
      setWidgetData(...args) {
        if (args.length !== (platform === 'android' ? 2 : 1)) throw new Error('Wrong number of arguments');
        out.widget = JSON.parse(args[0]);
      },
    }),
  };
  return out;
}
