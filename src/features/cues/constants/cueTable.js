/** Raise this when a row's notes or pulses change: Android never lets a channel's sound or vibration change. */
export const CHANNEL_VERSION = 1;

const LONG_WORK_SEC = 120;
const LONG_REST_SEC = 30;

/**
 * Every cue. `npm run sounds` writes a row's `notes`, as hertz:seconds with 0 for a gap, to its `file`.
 * `pulsesMs` is its vibration. iOS keeps only their count, so the cues that come during work all differ in it.
 *
 * `calls` come within a timed phase. Each gives its second of that phase, or false, and its words are
 * `cues.calls.<name>`. A row is named by `cues.kinds.<kind>`.
 */
export const CUES = {
  work: {
    notes: '1175:0.14 0:0.03 1760:0.45',
    file: () => require('../../../../assets/sounds/cue_work.wav'),
    pulsesMs: [350, 350],
  },
  rest: {
    notes: '784:0.22 523:0.5',
    file: () => require('../../../../assets/sounds/cue_rest.wav'),
    pulsesMs: [900],
  },
  soon: {
    notes: '659:0.12 0:0.06 659:0.12',
    file: () => require('../../../../assets/sounds/cue_soon.wav'),
    pulsesMs: [120],
    calls: {
      tenSeconds: ({ phase, lengthSec }) => phase !== 'work' && lengthSec >= LONG_REST_SEC && lengthSec - 10,
    },
  },
  switch: {
    notes: '1568:0.12 1047:0.12 1568:0.12 1047:0.12 1568:0.2',
    file: () => require('../../../../assets/sounds/cue_switch.wav'),
    pulsesMs: [500, 120, 120, 120, 500],
    calls: {
      switchSides: ({ phase, lengthSec, perSide, holdSec = lengthSec }) =>
        phase === 'work' && perSide && holdSec / 2,
    },
  },
  notice: {
    notes: '1319:0.09 0:0.07 1319:0.09 0:0.07 1319:0.09',
    file: () => require('../../../../assets/sounds/cue_notice.wav'),
    pulsesMs: [130, 130, 130],
    calls: {
      holdOver: ({ phase, lengthSec, holdSec }) => phase === 'work' && holdSec < lengthSec && holdSec,
      halfway: ({ phase, lengthSec }) => phase === 'work' && lengthSec >= LONG_WORK_SEC && lengthSec / 2,
      lastMinute: ({ countsRounds, lengthSec }) =>
        countsRounds && lengthSec >= LONG_WORK_SEC && lengthSec - 60,
    },
  },
  countdown: {
    notes: '880:0.12',
    file: () => require('../../../../assets/sounds/cue_countdown.wav'),
    pulsesMs: [],
  },
  round: {
    notes: '1047:0.08 1568:0.16',
    file: () => require('../../../../assets/sounds/cue_round.wav'),
    pulsesMs: [200],
  },
  record: {
    notes: '1047:0.09 1319:0.09 1568:0.09 2093:0.4',
    file: () => require('../../../../assets/sounds/cue_record.wav'),
    pulsesMs: [200, 600],
  },
  finish: {
    notes: '784:0.15 1047:0.15 1319:0.15 1568:0.7',
    file: () => require('../../../../assets/sounds/cue_finish.wav'),
    pulsesMs: [250, 250, 250, 1000],
  },
};

export const soundNameOf = (kind) => `cue_${kind}.wav`;

export const soundLengthMs = (kind) =>
  CUES[kind].notes.split(' ').reduce((sum, note) => sum + Math.round(1000 * note.split(':')[1]), 0);

/** The answer to a press on the lock screen that did nothing. */
export const REFUSAL_PULSES_MS = [50, 50];
