import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { isCumulative } from '@/features/engine';
import { movementName, weightInWords, workoutName } from '@/features/programme/utils/wording';
import { accentOfWorkout, equipmentTag, stepsOf } from '@/features/programme/utils/workoutFacts';
import { useRecordOf } from '@/features/progress/services/tallyStore';
import { describeRecord } from '@/features/progress/utils/recordWording';
import { AccentCard } from '@/shared/components/AccentCard';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { UNKNOWN_FIGURE } from '@/shared/components/StatTiles';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { layout } from '@/shared/theme';
import { dotted } from '@/shared/utils/dotted';
import { useCurrentAttempt } from '../hooks/useCurrentAttempt';

function ProgressCard({ workout, screen, kind, fraction, progress, completed }) {
  const { t } = useCopy();
  const navigation = useNavigation();
  const tint = accentOfWorkout(workout);
  return (
    <AccentCard
      testID={workout.name ? 'own-challenge' : `workout-${workout.id}`}
      tint={tint}
      icon={completed ? 'check' : 'flag'}
      title={workoutName(t, workout)}
      detail={dotted(
        workout.name ? movementName(t, stepsOf(workout)[0]) : t(`tags.${equipmentTag(workout)}`),
        kind,
      )}
      onPress={() => navigation.navigate(screen, { workoutId: workout.id })}
    >
      <View style={layout.stack}>
        <ThemedText preset="detail" tint={tint} testID={`challenge-progress-${workout.id}`}>
          {dotted(progress, completed && t('challenge.completed'))}
        </ThemedText>
        <ProgressBar fraction={fraction} tint={tint} quarters={isCumulative(workout)} />
      </View>
    </AccentCard>
  );
}

function CumulativeCard({ workout }) {
  const { t } = useCopy();
  const { reps, completion } = useCurrentAttempt(workout) ?? {};
  return (
    <ProgressCard
      workout={workout}
      screen="Cumulative"
      kind={t('challenge.cumulative')}
      fraction={(reps ?? 0) / workout.target}
      progress={`${reps ?? UNKNOWN_FIGURE}/${workout.target}`}
      completed={Boolean(completion)}
    />
  );
}

// An AMRAP has a record exactly when it has been completed.
function AmrapCard({ workout }) {
  const { t } = useCopy();
  const record = useRecordOf(workout);
  return (
    <ProgressCard
      workout={workout}
      screen="Amrap"
      kind={t('challenge.amrap', { minutes: workout.sections[0].capSec / 60 })}
      fraction={record ? 1 : 0}
      progress={
        record
          ? t('challenge.best', {
              what: dotted(describeRecord(t, record).value, weightInWords(t, record.weights)),
            })
          : t('challenge.noResult')
      }
      completed={Boolean(record)}
    />
  );
}

export function ChallengeCard({ workout }) {
  return isCumulative(workout) ? <CumulativeCard workout={workout} /> : <AmrapCard workout={workout} />;
}
