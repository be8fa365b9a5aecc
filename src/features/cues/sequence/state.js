/** All that the sequence remembers. A field named `since` is when that thing began. */
export const NO_CUES = {
  /** Undefined until the run, or its absence, is known. A tick moves `seenAt` alone. */
  run: undefined,
  seenAt: 0,
  /** When the run must next be caught up: for its clock, and for a call between two seconds. */
  tickAt: Infinity,
  callAt: Infinity,
  wakeAt: Infinity,
  inForeground: false,

  /** Those that are playing: `{ kind, since, beganInView, started, cueId? }`. */
  sounds: [],
  /** `{ text, since }`, waiting for the sounds to end. */
  words: null,
  /** The last vibration: `{ since, lengthMs }`. */
  pattern: null,

  /** The cues that notifications are to give, and what they were worked out from. */
  owed: [],
  owedFor: null,
  /** Cues up to this launch belong to the notifications that the app left behind. */
  launchedAt: 0,
  /** While the app is active, the system asks it before showing a notification. */
  activeSince: Infinity,

  /** The heartbeat: `{ beating, beatAt, checkedAt, plays }`, with the plays since it last answered. */
  loop: null,
  /** Android's: 'off', 'running' or 'failed'. */
  service: 'off',
  /** `{ run, since }` while the finish is being heard out. */
  finish: null,

  card: null,
  cardFor: null,
  cardBuzzes: false,

  /** Those of the step that is being taken. */
  effects: [],
};

export const emit = (state, type, details) => ({
  ...state,
  effects: [...state.effects, { type, ...details }],
});

export const emitIf = (isWanted, state, type) => (isWanted ? emit(state, type) : state);

/** A clock that is set back ends every wait. */
export const hasPassed = (ms, since, now) => now < since || now - since >= ms;

export const runInProgress = ({ run }) => (run && run.phase !== 'done' ? run : null);
