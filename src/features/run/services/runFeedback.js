import { acknowledgeTap, playCue, prepareCues, stopCues } from '@/features/cues/services/cuePlayback';
import { giveCue, noteTime } from '@/features/cues/services/handOver';
import { tapInWords } from '@/features/cues/utils/cueWording';
import { cueBetween, phaseCue } from '@/features/cues/utils/runCues';
import { useCopy } from '@/shared/copy';
import { quietly } from '@/shared/services/problems';

function respond(before, after, action) {
  noteTime(after.seenAt);
  if (action?.type === 'pause' || after.status === 'abandoned') stopCues();
  const cue = cueBetween(before, after);
  if (cue && giveCue(cue, after.seenAt) && cue.kind !== 'countdown') return;
  const words = action && tapInWords(useCopy.getState(), before, after, action);
  if (words) acknowledgeTap(words, { aloud: action.type === 'resume' });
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
    noteTime(run.startedAt);
    prepareCues();
    playCue(phaseCue(run));
  });
