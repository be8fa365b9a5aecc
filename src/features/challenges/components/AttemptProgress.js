import { StyleSheet, View } from 'react-native';
import { accentOfWorkout } from '@/features/programme/utils/workoutFacts';
import { useHistory } from '@/features/progress/hooks/useHistory';
import { isAllRead } from '@/features/sessions/services/sessionStore';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { useToday } from '@/shared/hooks/useToday';
import { color, panel } from '@/shared/theme';
import { dateOf } from '@/shared/utils/days';
import { forecastDay, repsLeft, tookInWords } from '../utils/attemptFacts';
import { RepsADay } from './RepsADay';

/** Done and left in an attempt at a cumulative challenge. */
export function AttemptProgress({ workout, attempt }) {
  const { t, date } = useCopy();
  const { target } = workout;
  const tint = accentOfWorkout(workout);
  const [history, today] = [useHistory(), useToday()];
  const forecast = isAllRead(history) && forecastDay(workout, attempt, history.sessions, today);
  return (
    <View style={panel.padded} accessible>
      <ThemedText preset="number" style={styles.total} maxFontSizeMultiplier={1.2}>
        {attempt.reps}/{target}
      </ThemedText>
      <ProgressBar fraction={attempt.reps / target} tint={tint} quarters />
      {attempt.completion ? (
        <ThemedText preset="strong" tint={color.success}>
          {attempt.completion.days
            ? t('challenge.completedInDays', { count: attempt.completion.days })
            : t('challenge.completedIn', { time: tookInWords(t, attempt.completion) })}
        </ThemedText>
      ) : (
        <ThemedText preset="strong">
          {t(attempt.reps < target ? 'challenge.left' : 'challenge.oneMoreSet', {
            reps: repsLeft(attempt, target),
          })}
        </ThemedText>
      )}
      <RepsADay workout={workout} attempt={attempt} />
      {forecast && (
        <ThemedText preset="detail">
          {t('challenge.forecast', { date: date(dateOf(forecast), 'shortDay') })}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ total: { fontSize: 40 } });
