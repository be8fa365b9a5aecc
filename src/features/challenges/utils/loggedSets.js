import { identityOf, stepsOf } from '@/features/programme/utils/workoutFacts';
import { sessionsOf } from '@/features/progress/utils/attempts';
import { sessionsSince } from '@/features/progress/utils/week';
import { withBell } from '@/features/run/utils/plans';
import { withSections } from '@/features/sessions/utils/sections';
import { dayOf } from '@/shared/utils/days';

/** The session of a date's logged sets, with one more. `newId` is for when it is the date's first. */
export function withLoggedSet({ workout, attempt, sessions, reps, kg, day, newId }, now) {
  const time = new Date(now).toISOString();
  const entered = day < dayOf(now) || undefined;
  const session = sessionsOf(sessionsSince(sessions, day), workout).find(
    (other) => other.logged && other.day === day && other.attempt === attempt.number,
  ) ?? {
    id: newId,
    ...identityOf(workout),
    logged: true,
    attempt: attempt.number,
    day,
    startedAt: time,
    enteredAt: entered && time,
    activeSec: 0,
    status: 'completed',
    sets: [],
  };
  const [{ exerciseId, name }] = stepsOf(workout);
  const sets = [...session.sets, withBell({ exerciseId, name, reps, durationSec: 0, entered }, kg)];
  return withSections({ ...session, endedAt: time }, [
    { type: workout.sections[0].type, activeSec: 0, sets },
  ]);
}
