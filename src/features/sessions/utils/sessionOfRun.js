import { currentSection, isCutShort, roundSizesOf, spansOf, traitsOf } from '@/features/engine';
import { withSetsOfScore } from './amrapScore';
import { plannedSetsIn, withSections } from './sections';

function sectionOfSpan(run, { section, index, first, count, perRound }) {
  const { type, intervalSec, capSec, steps } = section;
  const sets = run.sets.slice(first, first + count);
  const saved = { type, activeSec: Math.round(run.sectionsMs[index] / 1000), intervalSec, capSec, sets };
  if (!traitsOf(section).countsRounds) return { ...saved, roundSizes: roundSizesOf(sets.length, perRound) };
  const splitsMs = sets[0]?.splitsMs ?? (section === currentSection(run) ? run.splitsMs : []);
  return withSetsOfScore({ ...saved, steps, score: { rounds: splitsMs.length, extraReps: 0, splitsMs } });
}

/** The session that a finished run becomes. It has the sections that were begun. */
export function sessionOfRun(run) {
  const { workoutId, templateId, name, challenge } = run.plan;
  const sections = spansOf(run.plan)
    .filter(({ index, first }) => index === 0 || first < run.sets.length || run.sectionsMs[index] > 0)
    .map((span) => sectionOfSpan(run, span));
  const session = {
    id: run.sessionId,
    ...(workoutId ? { workoutId } : { templateId, name }),
    day: run.day,
    startedAt: new Date(run.startedAt).toISOString(),
    endedAt: new Date(run.phaseOpenedAt).toISOString(),
    activeSec: Math.round(run.activeMs / 1000),
    status: run.status,
    plannedSets: (run.status === 'completed' && plannedSetsIn(sections).length) || undefined,
    noBestTime: run.waited || run.sets.some(isCutShort) || undefined,
    attempt: challenge?.attempt,
  };
  return withSections(session, sections);
}

export const statusOfRun = (run) => sessionOfRun(run).status;
