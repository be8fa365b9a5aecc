import {
  awaitsTap,
  blockOfSet,
  challengeStanding,
  changedWeight,
  counter,
  counterOfSet,
  currentBlock,
  currentSection,
  currentTraits,
  isCutOff,
  isLadder,
  movementOf,
  opensSection,
  partsOf,
  phaseLengthMs,
  secondsLeft,
  secondsUp,
  setCount,
  spanOfSet,
  suggestedReps,
} from '@/features/engine';
import {
  hasMovement,
  movementInWords,
  movementName,
  nameOf,
  quarterInWords,
  setTarget,
  weightInWords,
} from '@/features/programme/utils/wording';
import { leadSeconds } from '@/features/sessions/utils/amrapPace';
import { sectionName } from '@/features/sessions/utils/sectionResult';
import { statusOfRun } from '@/features/sessions/utils/sessionOfRun';
import { spokenDuration } from '@/shared/utils/durations';
import { phaseCue, switchesSides } from './runCues';

function amountInWords(t, block) {
  const target = setTarget(t, block, { spoken: true });
  return switchesSides(block) ? t('cues.bothSides', { time: target }) : target;
}

const listed = (...parts) => parts.filter(Boolean).join(', ');

/** The set being worked or about to be, in words that can be read aloud. */
function setInWords(t, run) {
  const block = { ...currentBlock(run), reps: run.reps ?? suggestedReps(run) };
  if (!hasMovement(block)) return block.timeSec ? amountInWords(t, block) : t('workouts.stopwatch');
  const parts = partsOf(block);
  const bellOf = ({ kg }, index) => {
    const before = parts.slice(0, index).findLast((part) => part.kg);
    return kg && (before ? kg !== before.kg : changedWeight(run)) && weightInWords(t, kg, { spoken: true });
  };
  return sentences(
    ...parts.map((part, index) => listed(movementName(t, part), amountInWords(t, part), bellOf(part, index))),
  );
}

const isBareInterval = (run) =>
  !hasMovement(currentBlock(run)) && !currentTraits(run).countsRounds && !currentTraits(run).forTime;

/** In a workout of several sections, the name of the one that is opening. */
const openingSection = (t, run) =>
  run.plan.sections.length > 1 &&
  opensSection(run.plan, run.sets.length) &&
  sectionName(t, currentSection(run));

function nextInWords(t, run) {
  const what = isBareInterval(run)
    ? t('cues.round', counterOfSet(run.plan, run.sets.length))
    : setInWords(t, run);
  return t('cues.next', { what: listed(openingSection(t, run), what) });
}

const capReached = (t, run) => run.openedByClock && isCutOff(run.sets.at(-1)) && t('cues.timeCap');

function nextRungInWords(t, run) {
  const rungs = currentSection(run)
    .steps.filter(isLadder)
    .map((step) => movementOf(step, run.splitsMs.length));
  return rungs.length > 0
    ? t('cues.next', { what: sentences(...rungs.map((rung) => movementInWords(t, rung, { spoken: true }))) })
    : undefined;
}

function workTitle(t, run) {
  const { plan, sets } = run;
  const { current, total, unit } = counter(run);
  const { first, count, perRound } = spanOfSet(plan, sets.length);
  if (unit === 'minute') return t('player.minuteNumber', { number: current });
  if (count === 1 || total === Infinity) return t('phases.work');
  if (isBareInterval(run) || currentTraits(run).onTheClock) return t('cues.round', { current, total });
  if (sets.length === setCount(plan) - 1) return t('cues.lastSet');
  const { rung } = currentBlock(run);
  if (rung && (sets.length === first || blockOfSet(plan, sets.length - 1).rung !== rung))
    return t('cues.rung', { rung });
  if (unit !== 'round' || (sets.length - first) % perRound !== 0) return t('phases.work');
  return current === total ? t('cues.lastRound') : t('cues.round', { current, total });
}

const restBody = (t, run) =>
  (run.plan.challenge && quarterInWords(t, challengeStanding(run))) || nextInWords(t, run);

function leadInWords(t, run) {
  const { splitsMs } = run;
  const lead = leadSeconds(splitsMs, splitsMs.at(-1), currentSection(run).recordSplitsMs);
  if (!Number.isFinite(lead)) return '';
  return t(`cues.${['behind', 'level', 'ahead'][Math.sign(lead) + 1]}`, {
    time: spokenDuration(t, Math.abs(lead)),
  });
}

const roundTitle = (t, run) => t('session.roundNumber', { number: run.splitsMs.length });

const WORDING = {
  ready: (t, run) => ({ title: t('phases.ready'), body: nextInWords(t, run) }),
  work: (t, run) => ({
    title: sentences(openingSection(t, run), workTitle(t, run)),
    body: setInWords(t, run),
  }),
  rest: (t, run) => ({
    title: sentences(
      capReached(t, run),
      listed(t('phases.rest'), spokenDuration(t, phaseLengthMs(run) / 1000)),
    ),
    body: restBody(t, run),
  }),
  round: (t, run) => ({
    title: listed(roundTitle(t, run), leadInWords(t, run)),
    body: nextRungInWords(t, run),
  }),
  record: (t, run) => ({
    title: listed(roundTitle(t, run), t('cues.newRecord')),
    body: nextRungInWords(t, run),
  }),
  finish: (t, run) => ({
    title: sentences(
      capReached(t, run),
      t(statusOfRun(run) === 'completed' ? 'cues.finish' : 'results.over'),
    ),
    body: nameOf(t, run.plan),
  }),
};

/** `{ title, body? }` for a notification. Undefined for 3-2-1. */
export const cueWording = (t, { kind, call, minutes, run }) =>
  call ? { title: t(`cues.calls.${call}`, { count: minutes }) } : WORDING[kind]?.(t, run);

const sentences = (...parts) => parts.filter(Boolean).join('. ');

export function spokenCue(t, cue) {
  const { title, body } = cueWording(t, cue) ?? {};
  return sentences(title, body);
}

const timeLeft = (t, run) => t('player.timeLeft', { time: spokenDuration(t, secondsLeft(run, run.seenAt)) });

function timedWorkInWords(t, run) {
  const block = currentBlock(run);
  const title = workTitle(t, run);
  const what = run.reps === null ? hasMovement(block) && movementName(t, block) : setInWords(t, run);
  if (!what) return sentences(title, timeLeft(t, run));
  return sentences(title !== t('phases.work') && title, `${what}, ${timeLeft(t, run)}`);
}

/** What is running, for a trainee who may have lost track. */
function standingInWords(t, run) {
  const seconds = secondsUp(run, run.seenAt);
  if (awaitsTap(run)) return sentences(seconds > 0 && spokenDuration(t, seconds), setInWords(t, run));
  if (run.phase === 'work') return timedWorkInWords(t, run);
  return sentences(`${t(`phases.${run.phase}`)}, ${timeLeft(t, run)}`, nextInWords(t, run));
}

/** The answer to a press that did nothing, with the words that were still `unsaid` or else what is running. */
export const refusalInWords = (t, run, unsaid) =>
  sentences(t('cues.refused'), unsaid ?? (run && standingInWords(t, run)));

const TAP_WORDING = {
  extendRest: ({ t }, run) => timeLeft(t, run),
  scaleRest: ({ t, number }, run) =>
    sentences(t('player.restScaleAt', { scale: number(run.restScale) }), timeLeft(t, run)),
  stepReps: ({ t }, run) => setTarget(t, { ...currentBlock(run), reps: run.reps }, { spoken: true }),
  correctSet: ({ t }, { plan, sets }, { setNumber = sets.length - 1, part = 0, reps }) =>
    setTarget(t, { ...partsOf(blockOfSet(plan, setNumber))[part], reps }, { spoken: true }),
  uncountRound: ({ t }, run) => t('units.rounds', { count: run.splitsMs.length }),
  pause: ({ t }) => t('player.paused'),
  resume: ({ t }, run) => sentences(t('player.resumed'), standingInWords(t, run)),
};

/** What a tap that had no cue did. One that opens a phase has none only while paused. */
export const tapInWords = (copy, before, after, action) =>
  after.phaseSerial === before.phaseSerial
    ? TAP_WORDING[action.type]?.(copy, after, action)
    : after.pausedAt !== null && spokenCue(copy.t, phaseCue(after));
