import { StyleSheet, View } from 'react-native';
import { traitsOf } from '@/features/engine';
import { CHALLENGES } from '@/features/programme/constants/workouts';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Words } from '@/shared/components/Words';
import { useCopy } from '@/shared/copy';
import { accent, flow, surface, target, wash } from '@/shared/theme';
import { useCurrentAttempt } from '../hooks/useCurrentAttempt';
import { useSetLogging } from '../hooks/useSetLogging';
import { LoggedAnswer, LogSetButton } from './LogSet';

function UnderWayCard({ workout }) {
  const { t } = useCopy();
  const attempt = useCurrentAttempt(workout);
  const { ask, answer } = useSetLogging(workout, attempt);
  if (!attempt?.reps || (attempt.completion && !answer)) return null;
  const tint = accent[workout.accent];
  return (
    <View style={[surface.card, styles.card, { backgroundColor: wash(tint) }]}>
      <View style={flow.row}>
        <View style={flow.fill} accessible>
          <Words preset="detail">{t(`workouts.${workout.id}`)}</Words>
          <Words preset="number">
            {attempt.reps}/{workout.target}
          </Words>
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
  CHALLENGES.filter((workout) => traitsOf(workout).cumulative).map((workout) => (
    <UnderWayCard key={workout.id} workout={workout} />
  ));

const styles = StyleSheet.create({
  card: { padding: 12 },
  button: { minHeight: target.min, maxWidth: '50%' },
});
