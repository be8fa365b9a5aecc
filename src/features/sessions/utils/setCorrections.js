// A set's `index` is its place among all of the session's.
import { outcomeOf, traitsOf } from '@/features/engine';
import { usesBell } from '@/features/programme/utils/workoutFacts';
import { setIndexesByRound } from './rounds';
import { sectionOfSet, sectionsOf, withSection, withSections } from './sections';

function withSet(session, index, changes, longerBySec = 0) {
  const section = sectionOfSet(session, index);
  const sets = section.sets.map((set, other) =>
    section.first + other === index ? { ...set, ...changes } : set,
  );
  return withSection(session, { ...section, sets, activeSec: Math.max(0, section.activeSec + longerBySec) });
}

export function withSetCount(session, index, reps) {
  const set = session.sets[index];
  return reps === set.reps
    ? session
    : withSet(session, index, { reps, outcome: set.outcome === 'cut' ? 'cut' : outcomeOf(reps) });
}

export function withSetSeconds(session, index, durationSec) {
  const { durationSec: before, outcome, countsUp, entered } = session.sets[index];
  const target = countsUp ? 1 : (session.sets[index].target ?? (outcome ? undefined : before));
  // An interval is as long as ever, however much of it was held.
  const longerBySec = traitsOf(sectionOfSet(session, index)).onTheClock || entered ? 0 : durationSec - before;
  return withSet(
    session,
    index,
    { durationSec, target, outcome: durationSec >= target ? undefined : 'stopped' },
    longerBySec,
  );
}

/** An interval goes only with the last of its movements. */
function secondsOf({ sets, intervalSec }, place) {
  if (sets[place].entered) return 0;
  if (!intervalSec) return sets[place].durationSec;
  return sets[place].joined || sets[place + 1]?.joined ? 0 : intervalSec;
}

export function withoutSet(session, index) {
  const section = sectionOfSet(session, index);
  const place = index - section.first;
  const rounds = setIndexesByRound(section);
  return withSection(session, {
    ...section,
    noBestTime: section.noBestTime || !session.sets[index].entered || undefined,
    sets: section.sets
      .map((set, other) =>
        other === place + 1 ? { ...set, joined: set.joined && section.sets[place].joined } : set,
      )
      .filter((_, other) => other !== place),
    activeSec: Math.max(0, section.activeSec - secondsOf(section, place)),
    roundSizes: section.roundSizes?.map((size, round) => size - Number(rounds[round].includes(place))),
  });
}

export const SESSION_SEC = { min: 0, max: 24 * 3600, step: 60, unit: 'seconds' };

export function withSessionTime(session, activeSec) {
  if (activeSec === session.activeSec) return session;
  const sections = session.sections.length === 1 ? [{ ...session.sections[0], activeSec }] : session.sections;
  return { ...session, activeSec, sections, noBestTime: true };
}

export const hasBell = (set) => usesBell(set) || Boolean(set.kg);

export const withSetWeight = (session, index, kg) => withSet(session, index, { kg });

/** A session with all that was done at the weight `from`, which may be unknown, at `kg` instead. */
export function withWeight(session, from, kg) {
  const reweigh = (set) => (hasBell(set) && set.kg === from ? { ...set, kg } : set);
  return withSections(
    session,
    sectionsOf(session).map((section) => ({
      ...section,
      sets: section.sets.map(reweigh),
      steps: section.steps?.map(reweigh),
    })),
  );
}

/** The section that takes a set that is added. An AMRAP's sets follow from its score, so it takes none. */
export const sectionToAddTo = (session) => sectionsOf(session).findLast(({ score }) => !score);

/** It takes no time of its own, since it was done within the session's. */
export function withSetAdded(session, set) {
  const section = sectionToAddTo(session);
  const roundSizes = section.roundSizes?.map((size, round, all) => size + Number(round === all.length - 1));
  return withSection(session, { ...section, roundSizes, sets: [...section.sets, { ...set, entered: true }] });
}
