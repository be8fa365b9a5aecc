import { StyleSheet, View } from 'react-native';
import { CUMULATIVE_CHALLENGES } from '@/features/programme/constants/workouts';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { accent, layout, panel, target, wash } from '@/shared/theme';
import { useCurrentAttempt } from '../hooks/useCurrentAttempt';
import { useSetLogging } from '../hooks/useSetLogging';
import { LoggedAnswer, LogSetButton } from './LogSet';

function UnderWayCard({ workout }) {
  const { t } = useCopy();
  const attempt = useCurrentAttempt(workout);
  const { ask, answer } = useSetLogging(workout, attempt);
  const isBegun = attempt?.reps > 0 || attempt?.number > 1;
  if (!isBegun || (attempt.completion && !answer)) return null;
  const tint = accent[workout.accent];
  return (
    <View style={[panel.padded, styles.card, { backgroundColor: wash(tint) }]}>
      <View style={layout.row}>
        <View style={layout.fill} accessible>
          <ThemedText preset="detail">{t(`workouts.${workout.id}`)}</ThemedText>
          <ThemedText preset="number">
            {attempt.reps}/{workout.target}
          </ThemedText>
        </View>
        {!attempt.completion && (
          <LogSetButton workout={workout} fill={tint} style={styles.button} onPress={ask} />
        )}
      </View>
      <ProgressBar fraction={attempt.reps / workout.target} tint={tint} quarters />
      <LoggedAnswer answer={answer} />
    </View>
  );
}

/** A card with "Log a set" for each cumulative challenge that is under way. */
export const UnderWayCards = () =>
  CUMULATIVE_CHALLENGES.map((workout) => <UnderWayCard key={workout.id} workout={workout} />);

const styles = StyleSheet.create({
  card: { padding: 12 },
  button: { minHeight: target.min, maxWidth: '50%' },
});
