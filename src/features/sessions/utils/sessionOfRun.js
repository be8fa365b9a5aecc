import {
  blockOfSet,
  currentSection,
  firstRound,
  isCutShort,
  outcomeOf,
  partsOf,
  recordKindOf,
  roundSizesOf,
  runAsPlanned,
  spansOf,
  traitsOf,
} from '@/features/engine';
import { sumOf } from '@/shared/utils/arithmetic';
import { withAmrapScore, withSetsOfScore } from './amrapScore';
import { plannedSetsIn, withSections } from './sections';

const countsUp = (section) => traitsOf(section).forTime || section.steps.some((step) => step.countsUp);

/** Rounded down if a clock that counts up showed it so. */
const wholeSeconds = (ms, sections) => (sections.some(countsUp) ? Math.floor : Math.round)(ms / 1000);

/** A run's set as it is saved: one for each movement. `target` is kept where a correction is judged by it. */
function savedSets({ partReps, ...set }, block, { untilMissed }) {
  if (set.outcome === 'unreached') return [];
  return partsOf(block).map(
    ({ exerciseId, name, perSide, kg, reps: plannedReps, timeSec, holdSec }, part) => {
      const reps = partReps?.[part] ?? set.reps;
      const isOfReps = plannedReps !== null;
      const outcome = set.outcome ?? (isOfReps ? outcomeOf(reps) : undefined);
      const keepsTarget = untilMissed || outcome === 'stopped' || outcome === 'cut';
      return {
        ...set,
        exerciseId,
        name,
        perSide,
        kg,
        reps,
        outcome: outcome === 'cut' && !isOfReps ? 'stopped' : outcome,
        target: (keepsTarget && (plannedReps ?? holdSec ?? timeSec)) || undefined,
        ...(partReps && { durationSec: secondsOfPart(set, block, part), joined: part > 0 || undefined }),
      };
    },
  );
}

/** A complex's timed parts took their time, and its first part of reps stands for the remainder. */
function secondsOfPart({ durationSec, outcome }, { parts }, part) {
  if (parts[part].timeSec) return outcome ? 0 : parts[part].timeSec;
  const timedSec = outcome ? 0 : sumOf(parts, ({ timeSec }) => timeSec ?? 0);
  return part === parts.findIndex(({ reps }) => reps) ? Math.max(0, durationSec - timedSec) : 0;
}

function sectionOfSpan(run, { section, index, first, count }) {
  const { type, intervalSec, capSec, untilMissed, steps, rounds, roundRestSec } = section;
  const logged = run.sets.slice(first, first + count);
  const saved = {
    type,
    activeSec: wholeSeconds(run.sectionsMs[index], [section]),
    intervalSec,
    capSec,
    untilMissed,
  };
  if (traitsOf(section).countsRounds) {
    const splitsMs = logged[0]?.splitsMs ?? (section === currentSection(run) ? run.splitsMs : []);
    return withSetsOfScore({ ...saved, steps, score: { rounds: splitsMs.length, extraReps: 0, splitsMs } });
  }
  const sets = logged.flatMap((set, number) => savedSets(set, blockOfSet(run.plan, first + number), section));
  return {
    ...saved,
    // An own workout's record goes by what it held then, since it can be edited.
    ...(run.plan.name && recordKindOf(section) && { steps, rounds, roundRestSec }),
    sets,
    roundSizes: roundSizesOf(
      sets.length,
      sumOf(firstRound(run.plan, index), (block) => partsOf(block).length),
    ),
    capped: (!untilMissed && logged.some(({ outcome }) => outcome === 'cut')) || undefined,
    noBestTime: logged.some(isCutShort) || undefined,
  };
}

/** The session that a finished run becomes. It has the sections that were begun. */
export function sessionOfRun(run) {
  const { workoutId, templateId, name, easier, challenge } = run.plan;
  const sections = spansOf(run.plan)
    .filter(({ index, first }) => index === 0 || first < run.sets.length || run.sectionsMs[index] > 0)
    .map((span) => sectionOfSpan(run, span));
  const session = {
    id: run.sessionId,
    ...(workoutId ? { workoutId } : { templateId, name }),
    day: run.day,
    startedAt: new Date(run.startedAt).toISOString(),
    endedAt: new Date(run.phaseOpenedAt).toISOString(),
    activeSec: wholeSeconds(run.activeMs, run.plan.sections),
    status: run.status,
    plannedSets: (run.status === 'completed' && plannedSetsIn(sections).length) || undefined,
    noBestTime: run.waited || undefined,
    easier,
    attempt: challenge?.attempt,
  };
  return withSections(session, sections);
}

export const statusOfRun = (run) => sessionOfRun(run).status;

/** A session that is entered afterwards, with the planned sets. An AMRAP opens on one round. */
export function enteredSession(plan, { id, day, activeSec }, now) {
  const session = sessionOfRun(runAsPlanned(plan, { sessionId: id, day }, activeSec, now));
  const entered = { ...session, enteredAt: session.endedAt };
  return session.sections.reduce(
    (scored, { score }, index) => (score ? withAmrapScore(scored, { rounds: 1 }, index) : scored),
    entered,
  );
}
