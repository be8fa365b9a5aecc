import { nanoid } from 'nanoid/non-secure';
import { playCueKind } from '@/features/cues/services/cuePlayback';
import { choiceFor } from '@/features/programme/services/choiceStore';
import { quarterInWords, workoutName } from '@/features/programme/utils/wording';
import { currentTally } from '@/features/progress/services/tallyStore';
import { currentAttempt } from '@/features/progress/utils/tally';
import { showResults } from '@/features/sessions/services/openResults';
import {
  addSession,
  findSession,
  updateSession,
  useSessions,
} from '@/features/sessions/services/sessionStore';
import { useCopy } from '@/shared/copy';
import { announce } from '@/shared/services/announce';
import { dayOf } from '@/shared/utils/days';
import { dotted } from '@/shared/utils/dotted';
import { withLoggedSet } from '../utils/loggedSets';

/** Logs a set without the player. Returns its `session`, that as it is once `undone`, and a `message`. */
export function logSet(workout, attempt, reps, day = dayOf(Date.now())) {
  const { t } = useCopy.getState();
  const { sessions } = useSessions.getState();
  const session = withLoggedSet(
    { workout, attempt, sessions, reps, kg: choiceFor(workout.id).bellKg, day, newId: nanoid(12) },
    Date.now(),
  );
  if (session.sets.length === 1) addSession(session);
  else updateSession(session);

  const total = attempt.reps + reps;
  const milestone = quarterInWords(t, { total, reps, target: workout.target });
  const message = dotted(t('challenge.logged', { reps, total: `${total}/${workout.target}` }), milestone);
  announce(message);
  if (milestone) playCueKind('round', milestone);
  const { completion } = currentAttempt(currentTally(), workout, { attempt: attempt.number });
  if (completion) {
    playCueKind('finish', `${workoutName(t, workout)}. ${t('challenge.completed')}`);
    showResults(completion.id);
  }
  return { session, undone: findSession(sessions, session.id) ?? { ...session, sets: [] }, message };
}
