import { useState } from 'react';
import { MAX_SET_REPS, minSetReps } from '@/features/engine';
import { workoutName } from '@/features/programme/utils/wording';
import { stepsOf } from '@/features/programme/utils/workoutFacts';
import { sessionsSince } from '@/features/progress/utils/week';
import { useSessions } from '@/features/sessions/services/sessionStore';
import { AmountDialog } from '@/shared/components/AmountDialog';
import { useCopy } from '@/shared/copy';
import { useDialog } from '@/shared/hooks/useDialog';
import { useToday } from '@/shared/hooks/useToday';
import { clamp } from '@/shared/utils/arithmetic';
import { logSet } from '../services/logSet';
import { repsLeft } from '../utils/attemptFacts';

/** "Log a set": `ask` opens its sheet, and `answer` is the last one logged here, while that can be undone. */
export function useSetLogging(workout, attempt) {
  const { t } = useCopy();
  const dialog = useDialog();
  const today = useToday();
  const [answer, setAnswer] = useState(null);
  const isUnchanged = useSessions(
    ({ sessions }) =>
      answer?.session.day === today && sessionsSince(sessions, today).includes(answer.session),
  );

  const ask = () =>
    dialog.show(
      <AmountDialog
        title={workoutName(t, workout)}
        amount={clamp(repsLeft(attempt, workout.target), {
          min: 1,
          max: attempt.lastReps ?? stepsOf(workout)[0].reps,
        })}
        range={{ min: minSetReps(workout), max: MAX_SET_REPS }}
        confirmTitle={t('player.logSet')}
        onConfirm={(reps) => setAnswer(logSet(workout, attempt, reps))}
      />,
    );

  return { ask, answer: isUnchanged && attempt?.lastSessionId === answer.session.id ? answer : null };
}
