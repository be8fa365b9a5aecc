import { readFileSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { createAudioDouble } from './audioDouble';
import { createKeepAwakeDouble } from './keepAwakeDouble';
import { createSpeechDouble } from './speechDouble';

// With Touch feedback off, Android drops whatever is this short (VibrationEffect.isHapticFeedbackCandidate).
const isTouchFeedback = (pattern) => pattern.length <= 3 && pattern.reduce((sum, ms) => sum + ms) <= 1000;

/** Sound, speech, touch, sharing and the widget: what came out of the phone, and the modules that feed it. */
export function createOutputDoubles(platform, app, service) {
  const out = {
    heard: [],
    spoken: [],
    haptics: [],
    vibrations: [],
    hushed: [],
    /** Vibrations that were cancelled. */
    stilled: [],
    /** Each entry of the lists above as `{ kind, value, at }`, in order. */
    log: [],
    note(kind, value) {
      out[kind].push(value);
      out.log.push({ kind, value, at: Date.now() });
    },
    announced: [],
    shared: [],
    widget: null,
    awake: 0,
    musicStopped: false,
    mostQueuedSpeech: 0,
    speechFails: false,
    /** Module names whose calls throw. */
    broken: [],
  };
  const files = new Map();
  out.files = files;
  out.audio = createAudioDouble(platform, { app, service, out });

  const feel = (kind, value) => void ((app.isVisible() || service.running) && out.note(kind, value));
  out.vibration = {
    vibrate(pattern) {
      if (platform !== 'android' || !isTouchFeedback(pattern)) feel('vibrations', pattern);
    },
    cancel: () => out.note('stilled'),
  };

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

  // Skia reads its font through fetch here, and nothing but a local file can be fetched.
  out.fetchFile = async (uri) => ({
    arrayBuffer: async () => new Uint8Array(readFileSync(fileURLToPath(uri))).buffer,
  });

  out.modules = {
    'expo-audio': guarded('expo-audio', out.audio.module),
    'expo-speech': guarded('expo-speech', createSpeechDouble(platform, { app, out, audio: out.audio })),
    'expo-keep-awake': createKeepAwakeDouble(app, out),
    'expo-haptics': {
      ImpactFeedbackStyle: { Light: 'light', Heavy: 'heavy' },
      ...guarded('expo-haptics', { impactAsync: async (style) => feel('haptics', style) }),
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
        this.exists = files.has(this.uri);
        this.delete = () => {
          if (!files.delete(this.uri)) throw new Error('The file does not exist');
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
