import { useRef } from 'react';
import { ChallengeCard } from '@/features/challenges/components/ChallengeCard';
import { ALL_CHALLENGES, WORKOUTS } from '@/features/programme/constants/workouts';
import { equipmentTag } from '@/features/programme/utils/workoutFacts';
import { AccentCard } from '@/shared/components/AccentCard';
import { ActionButton } from '@/shared/components/ActionButton';
import { Page } from '@/shared/components/Page';
import { Section } from '@/shared/components/Section';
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
      <Section
        title={t('train.challenges')}
        onLayout={({ nativeEvent }) => (challengesTop.current = nativeEvent.layout.y - space.sm)}
      >
        {ALL_CHALLENGES.map((workout) => (
          <ChallengeCard key={workout.id} workout={workout} />
        ))}
      </Section>
    </Page>
  );
}
