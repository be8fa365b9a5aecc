import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { useToday } from '@/shared/hooks/useToday';
import { dateOf } from '@/shared/utils/days';
import { repsADay } from '../utils/attemptFacts';

export function RepsADay({ workout, attempt }) {
  const { t, date } = useCopy();
  const count = repsADay(workout, attempt, useToday());
  return (
    count && (
      <ThemedText preset="detail">
        {t('challenge.aDay', { count, date: date(dateOf(workout.lastDay), 'shortDay') })}
      </ThemedText>
    )
  );
}
