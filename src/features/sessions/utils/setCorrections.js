// A set's `index` is its place among all of the session's.
import { outcomeOf, traitsOf } from '@/features/engine';
import { setIndexesByRound } from './rounds';
import { sectionOfSet, withSection } from './sections';

function withSet(session, index, changes, longerBySec = 0) {
  const section = sectionOfSet(session, index);
  const sets = section.sets.map((set, other) =>
    section.first + other === index ? { ...set, ...changes } : set,
  );
  return withSection(session, { ...section, sets, activeSec: Math.max(0, section.activeSec + longerBySec) });
}

export const withSetCount = (session, index, reps) =>
  reps === session.sets[index].reps ? session : withSet(session, index, { reps, outcome: outcomeOf(reps) });

export function withSetSeconds(session, index, durationSec) {
  const { durationSec: before, outcome, target = outcome ? undefined : before } = session.sets[index];
  // An interval is as long as ever, however much of it was held.
  const longerBySec = traitsOf(sectionOfSet(session, index)).onTheClock ? 0 : durationSec - before;
  return withSet(
    session,
    index,
    { durationSec, target, outcome: durationSec >= target ? undefined : 'stopped' },
    longerBySec,
  );
}

export function withoutSet(session, index) {
  const section = sectionOfSet(session, index);
  const place = index - section.first;
  const rounds = setIndexesByRound(section);
  return withSection(
    { ...session, noBestTime: true },
    {
      ...section,
      sets: section.sets.filter((_, other) => other !== place),
      activeSec: Math.max(0, section.activeSec - (section.intervalSec ?? session.sets[index].durationSec)),
      roundSizes: section.roundSizes?.map((size, round) => size - Number(rounds[round].includes(place))),
    },
  );
}

export const SESSION_SEC = { min: 0, max: 24 * 3600, step: 60, unit: 'seconds' };

export function withSessionTime(session, activeSec) {
  if (activeSec === session.activeSec) return session;
  const sections = session.sections.length === 1 ? [{ ...session.sections[0], activeSec }] : session.sections;
  return { ...session, activeSec, sections, noBestTime: true };
}
