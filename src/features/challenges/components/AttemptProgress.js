import { StyleSheet, View } from 'react-native';
import { useSessions } from '@/features/sessions/services/sessionStore';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Words } from '@/shared/components/Words';
import { useCopy } from '@/shared/copy';
import { useToday } from '@/shared/hooks/useToday';
import { accent, color, surface } from '@/shared/theme';
import { dateOf } from '@/shared/utils/days';
import { forecastDay, repsLeft, tookInWords } from '../utils/attemptFacts';

/** Done and left in an attempt at a cumulative challenge. */
export function AttemptProgress({ workout, attempt }) {
  const { t, date } = useCopy();
  const { target } = workout;
  const tint = accent[workout.accent];
  const forecast = forecastDay(workout, attempt, useSessions().sessions, useToday());
  return (
    <View style={surface.card} accessible>
      <Words preset="number" style={styles.total} maxFontSizeMultiplier={1.2}>
        {attempt.reps}/{target}
      </Words>
      <ProgressBar fraction={attempt.reps / target} tint={tint} quarters />
      {attempt.completion ? (
        <Words preset="strong" tint={color.success}>
          {attempt.completion.days
            ? t('challenge.completedInDays', { count: attempt.completion.days })
            : t('challenge.completedIn', { time: tookInWords(t, attempt.completion) })}
        </Words>
      ) : (
        <Words preset="strong">{t('challenge.left', { reps: repsLeft(attempt, target) })}</Words>
      )}
      {forecast && (
        <Words preset="detail">{t('challenge.forecast', { date: date(dateOf(forecast), 'shortDay') })}</Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ total: { fontSize: 40 } });
