import { isCumulative, isDoneInFull, sumReps, traitsOf } from '@/features/engine';

/** A session's sections, each with its `index`, its `sets`, and the place of the `first` among all. */
export function sectionsOf({ sections, sets }) {
  let next = 0;
  return sections.map((section, index) => {
    const first = next;
    next += section.setCount;
    return { ...section, index, first, sets: sections.length === 1 ? sets : sets.slice(first, next) };
  });
}

export const sectionOfSet = (session, setIndex) =>
  sectionsOf(session).findLast(({ first, setCount }) => setCount > 0 && first <= setIndex);

/** Of sections with their sets: those that the half rule is about. */
export const plannedSetsIn = (sections) =>
  sections.flatMap((section) =>
    traitsOf(section).hasPlannedSets && !section.capped && !section.untilMissed ? section.sets : [],
  );

function statusOf(session, sections, sets) {
  const { plannedSets, status } = session;
  // A run that reached its end counts as completed only with half of its sets done in full.
  if (plannedSets)
    return 2 * plannedSetsIn(sections).filter(isDoneInFull).length >= plannedSets ? 'completed' : 'abandoned';
  return isCumulative({ sections }) && sets.length === 0 ? 'abandoned' : status;
}

/** A session made of these sections with their sets, and the totals and status that follow. */
export function withSections(session, sections) {
  const sets = sections.flatMap((section) => section.sets);
  return {
    ...session,
    sets,
    sections: sections.map(({ index, first, sets: own, ...section }) => ({
      ...section,
      setCount: own.length,
    })),
    totalReps: sumReps(sets),
    status: statusOf(session, sections, sets),
  };
}

/** A session with one of `sectionsOf` changed. Its time follows the section's. */
export function withSection(session, changed) {
  const sections = sectionsOf(session);
  const activeSec = Math.max(0, session.activeSec + changed.activeSec - sections[changed.index].activeSec);
  return withSections(
    { ...session, activeSec },
    sections.map((section) => (section.index === changed.index ? changed : section)),
  );
}
