import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { ChallengeList } from '@/features/challenges/components/ChallengeList';
import { isQuickTimer } from '@/features/editor/utils/draft';
import { describeTimer } from '@/features/editor/utils/planWording';
import { WORKOUTS } from '@/features/programme/constants/workouts';
import { accentOfWorkout, equipmentTag } from '@/features/programme/utils/workoutFacts';
import { useOwnWorkouts } from '@/features/progress/hooks/useOwnWorkouts';
import { usePlannedWorkout } from '@/features/run/services/plannedWorkout';
import { AccentCard } from '@/shared/components/AccentCard';
import { ActionButton } from '@/shared/components/ActionButton';
import { Page } from '@/shared/components/Page';
import { Section } from '@/shared/components/Section';
import { ShortList } from '@/shared/components/ShortList';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { useReducedMotion } from '@/shared/hooks/useReducedMotion';
import { accent, space, target } from '@/shared/theme';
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

function OwnWorkoutCard({ workout }) {
  const { t } = useCopy();
  const navigation = useNavigation();
  const plan = usePlannedWorkout(workout);
  return (
    <AccentCard
      tint={accentOfWorkout(workout)}
      icon="user"
      title={workout.name}
      detail={describeTimer(t, plan)}
      onPress={() => navigation.navigate('Workout', { workoutId: workout.id })}
    />
  );
}

function OwnWorkouts() {
  const { t } = useCopy();
  const own = useOwnWorkouts().filter((workout) => !isQuickTimer(workout));
  if (own.length === 0) return null;
  return (
    <Section title={t('train.yours')}>
      <ShortList
        items={own}
        renderItem={(workout) => <OwnWorkoutCard key={workout.id} workout={workout} />}
      />
    </Section>
  );
}

export function TrainScreen({ navigation }) {
  const { t } = useCopy();
  const scroll = useRef(null);
  const challengesTop = useRef(0);
  const animated = !useReducedMotion();
  const toChallenges = (
    <ActionButton
      icon="arrow-down"
      title={t('train.challenges')}
      style={{ minHeight: target.min }}
      onPress={() => scroll.current.scrollTo({ y: challengesTop.current, animated })}
    />
  );
  return (
    <Page title={t('tabs.train')} beside={toChallenges} scrollRef={scroll}>
      <OwnWorkouts />
      <Section title={t('train.workouts')}>
        <ThemedText preset="detail">
          {dotted(...['bw', 'kb', 'mix'].map((tag) => `${t(`tags.${tag}`)}: ${t(`tagNames.${tag}`)}`))}
        </ThemedText>
        {WORKOUTS.map((workout, index) => (
          <WorkoutCard
            key={workout.id}
            workout={workout}
            number={index + 1}
            onPress={() => navigation.navigate('Workout', { workoutId: workout.id })}
          />
        ))}
      </Section>
      <Section
        title={t('train.challenges')}
        onLayout={({ nativeEvent }) => (challengesTop.current = nativeEvent.layout.y - space.sm)}
      >
        <ChallengeList />
      </Section>
    </Page>
  );
}
