import { useCurrentAttempt } from '@/features/challenges/hooks/useCurrentAttempt';
import { isCumulative } from '@/features/engine';
import { useWorkout } from '@/features/programme/services/findWorkout';
import { workoutName } from '@/features/programme/utils/wording';
import { workoutIdOf } from '@/features/programme/utils/workoutFacts';
import { plannedWorkout } from '@/features/run/services/plannedWorkout';
import { startRun } from '@/features/run/services/runControl';
import { ActionButton } from '@/shared/components/ActionButton';
import { useCopy } from '@/shared/copy';

function RepeatButton({ workout }) {
  const { t } = useCopy();
  const current = useCurrentAttempt(workout);
  const attempt = isCumulative(workout) ? current : undefined;
  if (attempt === null || attempt?.completion) return null;
  return (
    <ActionButton
      testID="repeat-last"
      icon="repeat"
      title={t('home.repeat')}
      label={`${t('home.repeat')}: ${workoutName(t, workout)}`}
      onPress={() => startRun(plannedWorkout(workout, attempt))}
    />
  );
}

/** Starts a session's workout again, unless that has been deleted or is a challenge that is complete. */
export function Repeat({ session }) {
  const workout = useWorkout(workoutIdOf(session));
  return workout ? <RepeatButton workout={workout} /> : null;
}
