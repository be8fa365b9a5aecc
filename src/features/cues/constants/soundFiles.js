export const SOUND_FILES = {
  cue_work: require('../../../../assets/sounds/cue_work.wav'),
  cue_rest: require('../../../../assets/sounds/cue_rest.wav'),
  cue_notice: require('../../../../assets/sounds/cue_notice.wav'),
  cue_finish: require('../../../../assets/sounds/cue_finish.wav'),
  cue_countdown: require('../../../../assets/sounds/cue_countdown.wav'),
};
