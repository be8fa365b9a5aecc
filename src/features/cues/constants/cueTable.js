/** Raise this with any change below: Android never lets a channel's sound or vibration change. */
export const CHANNEL_VERSION = 1;

/**
 * Every cue, for the foreground and the notification channels alike. `sound` names a file in
 * assets/sounds. `pulsesMs` is the vibration; iOS keeps only its count, so the counts all differ.
 */
export const CUES = {
  work: { sound: 'cue_work', pulsesMs: [350, 350] },
  rest: { sound: 'cue_rest', pulsesMs: [900] },
  notice: { sound: 'cue_notice', pulsesMs: [130, 130, 130] },
  finish: { sound: 'cue_finish', pulsesMs: [250, 250, 250, 1000] },
  countdown: { sound: 'cue_countdown', pulsesMs: [] },
};
