import {
  challengeReps,
  counter,
  counterOfSet,
  currentBlock,
  phaseLengthMs,
  quarterJustPassed,
  suggestedReps,
  traitsOf,
} from '@/features/engine';
import { movementName, nameOf } from '@/features/programme/utils/wording';

/** The set being worked or about to be, in words that can be read aloud. */
function setInWords(t, run) {
  const { exerciseId, timeSec } = currentBlock(run);
  if (traitsOf(run.plan).countsRounds) return t('units.minutesLong', { count: timeSec / 60 });
  const reps = run.reps ?? suggestedReps(run);
  const amount = reps ? t('units.repsLong', { count: reps }) : t('units.secondsLong', { count: timeSec });
  return exerciseId ? `${movementName(t, { exerciseId })}, ${amount}` : amount;
}

function nextInWords(t, run) {
  const isBareInterval = run.plan.type === 'interval' && !currentBlock(run).exerciseId;
  const what = isBareInterval ? t('cues.round', counterOfSet(run.plan, run.sets.length)) : setInWords(t, run);
  return t('cues.next', { what });
}

function workTitle(t, run) {
  if (traitsOf(run.plan).onTheClock) return t('player.minuteNumber', { number: counter(run).current });
  return run.plan.type === 'interval' && run.plan.rounds > 1
    ? t('cues.round', counter(run))
    : t('phases.work');
}

function restBody(t, run) {
  const quarter = quarterJustPassed(run);
  return quarter ? t(`player.quarter${quarter}`, { reps: challengeReps(run) }) : nextInWords(t, run);
}

const WORDING = {
  ready: (t, { run }) => ({ title: t('phases.ready'), body: nextInWords(t, run) }),
  work: (t, { run }) => ({ title: workTitle(t, run), body: setInWords(t, run) }),
  rest: (t, { run }) => ({
    title: `${t('phases.rest')}, ${t('units.secondsLong', { count: phaseLengthMs(run) / 1000 })}`,
    body: restBody(t, run),
  }),
  notice: (t, { run, notice }) => ({ title: t(`cues.${notice}`), body: nameOf(t, run.plan) }),
  finish: (t, { run }) => ({ title: t('cues.finish'), body: nameOf(t, run.plan) }),
};

/** `{ title, body }` for a notification. Undefined for 3-2-1. */
export const cueWording = (t, cue) => WORDING[cue.kind]?.(t, cue);

export function spokenCue(t, cue) {
  const wording = cueWording(t, cue);
  return wording && `${wording.title}. ${wording.body}`;
}
