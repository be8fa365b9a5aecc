const ANDROID_START_UP_MS = 400;

/** expo-speech. Android starts its engine at the first call of any kind, and holds the words until it is up. */
export function createSpeechDouble(platform, { app, out, audio }) {
  let readyAt = null;
  let queued = 0;
  app.watchers.push((state) => state === 'dead' && ([readyAt, queued] = [null, 0]));

  const startEngine = () => (readyAt ??= Date.now() + (platform === 'android' ? ANDROID_START_UP_MS : 0));

  function utter(text, { language, onError }) {
    if (out.speechFails) onError?.(new Error());
    else if (audio.isAudible()) out.note('spoken', { text, language });
  }

  return {
    async isSpeakingAsync() {
      startEngine();
      return queued > 0;
    },
    async stop() {
      startEngine();
      if (queued > 0) out.note('hushed');
      queued = 0;
    },
    speak(text, options) {
      audio.takeSession();
      queued += 1;
      out.mostQueuedSpeech = Math.max(out.mostQueuedSpeech, queued);
      const waitMs = startEngine() - Date.now();
      if (waitMs > 0 && waitMs <= ANDROID_START_UP_MS) setTimeout(() => utter(text, options), waitMs);
      else utter(text, options);
    },
  };
}
