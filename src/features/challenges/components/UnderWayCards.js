import { StyleSheet, View } from 'react-native';
import { cumulativeChallenges, useOwnChallenges } from '@/features/programme/services/ownChallengeStore';
import { workoutName } from '@/features/programme/utils/wording';
import { accentOfWorkout } from '@/features/programme/utils/workoutFacts';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { layout, panel, target, wash } from '@/shared/theme';
import { useCurrentAttempt } from '../hooks/useCurrentAttempt';
import { useSetLogging } from '../hooks/useSetLogging';
import { LoggedAnswer, LogSetButton } from './LogSet';
import { RepsADay } from './RepsADay';

function UnderWayCard({ workout }) {
  const { t } = useCopy();
  const attempt = useCurrentAttempt(workout);
  const { ask, answer } = useSetLogging(workout, attempt);
  const isBegun = attempt && (attempt.reps > 0 || attempt.number > 1 || workout.name);
  if (!isBegun || (attempt.completion && !answer)) return null;
  const tint = accentOfWorkout(workout);
  return (
    <View style={[panel.padded, styles.card, { backgroundColor: wash(tint) }]}>
      <View style={layout.row}>
        <View style={layout.fill} accessible>
          <ThemedText preset="detail">{workoutName(t, workout)}</ThemedText>
          <ThemedText preset="number">
            {attempt.reps}/{workout.target}
          </ThemedText>
        </View>
        {!attempt.completion && (
          <LogSetButton workout={workout} fill={tint} style={styles.button} onPress={ask} />
        )}
      </View>
      <ProgressBar fraction={attempt.reps / workout.target} tint={tint} quarters />
      <RepsADay workout={workout} attempt={attempt} />
      <LoggedAnswer answer={answer} />
    </View>
  );
}

/** A card with "Log a set" for each cumulative challenge that is under way. */
export function UnderWayCards() {
  useOwnChallenges();
  return cumulativeChallenges().map((workout) => <UnderWayCard key={workout.id} workout={workout} />);
}

const styles = StyleSheet.create({
  card: { padding: 12 },
  button: { minHeight: target.min, maxWidth: '50%' },
});
