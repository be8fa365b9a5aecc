import { useState } from 'react';
import { MAX_SET_REPS, minSetReps } from '@/features/engine';
import { workoutName } from '@/features/programme/utils/wording';
import { stepsOf } from '@/features/programme/utils/workoutFacts';
import { withHistoryFor } from '@/features/progress/services/historyReading';
import { sessionsSince } from '@/features/progress/utils/week';
import { EntryDay } from '@/features/sessions/components/EntryDay';
import { useSessions } from '@/features/sessions/services/sessionStore';
import { AmountDialog } from '@/shared/components/AmountDialog';
import { useCopy } from '@/shared/copy';
import { useDialog } from '@/shared/hooks/useDialog';
import { useToday } from '@/shared/hooks/useToday';
import { clamp } from '@/shared/utils/arithmetic';
import { dateOf, dayOf } from '@/shared/utils/days';
import { logSet } from '../services/logSet';
import { repsLeft } from '../utils/attemptFacts';

function LogSetDialog({ workout, attempt, onLogged }) {
  const { t, date } = useCopy();
  const today = useToday();
  const [pickedDay, setDay] = useState(null);
  const day = pickedDay ?? today;
  const isTooEarly = day < attempt.openedOn && day < today;
  return (
    <AmountDialog
      title={workoutName(t, workout)}
      fieldID="log-reps"
      amount={clamp(repsLeft(attempt, workout.target), {
        min: 1,
        max: attempt.lastReps ?? stepsOf(workout)[0].reps,
      })}
      range={{ min: minSetReps(workout), max: MAX_SET_REPS }}
      refusal={
        isTooEarly && t('challenge.beforeAttempt', { date: date(dateOf(attempt.openedOn), 'shortDay') })
      }
      confirmTitle={t('player.logSet')}
      onConfirm={(reps) => withHistoryFor(day, () => onLogged(logSet(workout, attempt, reps, day)))}
    >
      <EntryDay day={day} onChange={setDay} />
    </AmountDialog>
  );
}

/** "Log a set": `ask` opens its sheet, and `answer` is the last one logged here, while that can be undone. */
export function useSetLogging(workout, attempt) {
  const dialog = useDialog();
  const today = useToday();
  const [answer, setAnswer] = useState(null);
  const { session } = answer ?? {};
  const isUnchanged = useSessions(
    ({ sessions }) => session && sessionsSince(sessions, session.day).includes(session),
  );
  const isLatest =
    isUnchanged && attempt?.number === session.attempt && attempt.lastSetAt === session.endedAt;
  return {
    ask: () => dialog.show(<LogSetDialog workout={workout} attempt={attempt} onLogged={setAnswer} />),
    answer: isLatest && dayOf(Date.parse(session.endedAt)) === today ? answer : null,
  };
}
