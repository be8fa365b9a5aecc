import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Words } from '@/shared/components/Words';
import { useCopy } from '@/shared/copy';
import { accent, color, surface } from '@/shared/theme';
import { longDuration } from '@/shared/utils/durations';
import { repsLeft, sessionsLeft } from '../utils/attemptFacts';

/** Done and left in an attempt at a cumulative challenge. */
export function AttemptProgress({ workout, attempt }) {
  const { t } = useCopy();
  const { target } = workout;
  const tint = accent[workout.accent];
  const estimate = sessionsLeft(attempt, target);
  return (
    <View style={surface.card} accessible>
      <Words preset="number" style={styles.total} maxFontSizeMultiplier={1.2}>
        {attempt.reps}/{target}
      </Words>
      <ProgressBar fraction={attempt.reps / target} tint={tint} quarters />
      {attempt.completion ? (
        <Words preset="strong" tint={color.success}>
          {t('challenge.completedIn', { time: longDuration(attempt.completion.activeSec) })}
        </Words>
      ) : (
        <Words preset="strong">{t('challenge.left', { reps: repsLeft(attempt, target) })}</Words>
      )}
      {estimate && <Words preset="detail">{t('challenge.estimate', { count: estimate })}</Words>}
    </View>
  );
}

const styles = StyleSheet.create({ total: { fontSize: 40 } });
