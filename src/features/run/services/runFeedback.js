import { acknowledgeTap, playCue, prepareCues, stopCues } from '@/features/cues/services/cuePlayback';
import { giveCue, noteClockSetBack } from '@/features/cues/services/handOver';
import { spokenCue } from '@/features/cues/utils/cueWording';
import { cueBetween, phaseCue } from '@/features/cues/utils/runCues';
import { correctableReps, secondsLeft } from '@/features/engine';
import { useCopy } from '@/shared/copy';
import { quietly } from '@/shared/services/problems';

function tapInWords({ t, number }, run, action) {
  const left = () => t('player.secondsLeft', { count: secondsLeft(run, run.seenAt) });
  const reps = () => t('units.repsLong', { count: correctableReps(run) });
  const rounds = () => t('units.rounds', { count: run.splitsMs.length });
  const words = {
    extendRest: left,
    scaleRest: () => `${t('player.restScaleAt', { scale: number(run.restScale) })}. ${left()}`,
    setReps: reps,
    stepReps: reps,
    countRound: rounds,
    uncountRound: rounds,
    pause: () => t('player.paused'),
    resume: () => t('player.resumed'),
  };
  // A tap that opens a phase gets here only while paused, when no cue is played.
  const openedPhase = run.phaseSerial === action.phaseSerial + 1;
  return openedPhase ? spokenCue(t, phaseCue(run)) : words[action.type]?.();
}

function respond(before, after, action) {
  if (after.seenAt < before.seenAt) noteClockSetBack(after.seenAt);
  if (action?.type === 'pause' || after.status === 'abandoned') stopCues();
  const cue = cueBetween(before, after);
  if (cue && giveCue(cue, after.seenAt) && cue.kind !== 'countdown') return;
  const words = action && tapInWords(useCopy.getState(), after, action);
  if (words) acknowledgeTap(words, { firm: action.type === 'countRound' });
}

let latestFeedback;

// React has queued its redraw by now, so the digits do not wait for sound or speech.
function afterRedraw(effect) {
  latestFeedback = Promise.resolve().then(() => quietly('cues', effect));
}

/** Resolves once the step that is being taken has had its feedback. */
export const feedbackGiven = () => Promise.resolve().then(() => latestFeedback);

/** Plays the one cue for a step of the run, or else acknowledges the tap that caused it. */
export const giveFeedback = (before, after, action) => afterRedraw(() => respond(before, after, action));

export const giveOpeningFeedback = (run) =>
  afterRedraw(() => {
    noteClockSetBack(run.startedAt);
    prepareCues();
    playCue(phaseCue(run));
  });
