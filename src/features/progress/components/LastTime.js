import { resultOf } from '@/features/sessions/components/SessionRow';
import { variantInWords } from '@/features/sessions/utils/weights';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { dateOf } from '@/shared/utils/days';
import { dotted } from '@/shared/utils/dotted';
import { clockDuration } from '@/shared/utils/durations';
import { useLastSession } from '../hooks/useHistory';

/** What was done in a workout's last completed session. */
export function LastTime({ workout }) {
  const { t, date } = useCopy();
  const last = useLastSession(workout.id);
  if (!last) return null;
  return (
    <ThemedText preset="detail">
      {dotted(
        t('train.lastTime', { date: date(dateOf(last.day), 'shortDay') }),
        t('session.took', { time: clockDuration(last.activeSec) }),
        resultOf(t, last),
        variantInWords(t, last),
        last.rating && t(`ratings.${last.rating}`),
      )}
    </ThemedText>
  );
}
