import { ChallengeCard } from '@/features/challenges/components/ChallengeCard';
import { CHALLENGES, WORKOUTS } from '@/features/programme/constants/workouts';
import { equipmentTag } from '@/features/programme/utils/workoutFacts';
import { AccentCard } from '@/shared/components/AccentCard';
import { Page } from '@/shared/components/Page';
import { Section } from '@/shared/components/Section';
import { useCopy } from '@/shared/copy';
import { accent } from '@/shared/theme';
import { dotted } from '@/shared/utils/dotted';
import { useWorkoutOutline } from '../hooks/useWorkoutOutline';

function WorkoutCard({ workout, ...cardProps }) {
  const { t } = useCopy();
  const { minutes } = useWorkoutOutline(workout);
  return (
    <AccentCard
      testID={`workout-${workout.id}`}
      tint={accent[workout.accent]}
      title={t(`workouts.${workout.id}`)}
      detail={dotted(
        t(`tags.${equipmentTag(workout)}`),
        t('units.minutes', { minutes }),
        t(`difficulty.${workout.difficulty}`),
      )}
      {...cardProps}
    />
  );
}

export function TrainScreen({ navigation }) {
  const { t } = useCopy();
  return (
    <Page title={t('tabs.train')}>
      <Section title={t('train.workouts')}>
        {WORKOUTS.map((workout, index) => (
          <WorkoutCard
            key={workout.id}
            workout={workout}
            number={index + 1}
            onPress={() => navigation.navigate('Workout', { workoutId: workout.id })}
          />
        ))}
      </Section>
      <Section title={t('train.challenges')}>
        {CHALLENGES.map((workout) => (
          <ChallengeCard key={workout.id} workout={workout} />
        ))}
      </Section>
    </Page>
  );
}
