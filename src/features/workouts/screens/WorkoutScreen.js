import { restSecAfterSet, setCount } from '@/features/engine';
import { EquipmentList } from '@/features/guide/components/EquipmentList';
import { MovementList } from '@/features/guide/components/MovementList';
import { WORKOUT_BY_ID } from '@/features/programme/constants/workouts';
import { setTarget } from '@/features/programme/utils/wording';
import { equipmentTag } from '@/features/programme/utils/workoutFacts';
import { StartButton } from '@/features/run/components/StartButton';
import { Page } from '@/shared/components/Page';
import { StatTiles } from '@/shared/components/StatTiles';
import { Words } from '@/shared/components/Words';
import { useCopy } from '@/shared/copy';
import { accent, color } from '@/shared/theme';
import { dotted } from '@/shared/utils/dotted';
import { shortDuration } from '@/shared/utils/durations';
import { useWorkoutOutline } from '../hooks/useWorkoutOutline';

export function WorkoutScreen({ navigation, route }) {
  const { t } = useCopy();
  const workout = WORKOUT_BY_ID[route.params.workoutId];
  const { plan, restScale, minutes } = useWorkoutOutline(workout);
  const tint = accent[workout.accent];
  const rows = plan.blocks.map((block, index) => {
    const restSec = restSecAfterSet(plan, index, restScale);
    const rest = restSec > 0 && t('train.thenRest', { time: shortDuration(t, restSec) });
    return { exerciseId: block.exerciseId, target: dotted(setTarget(t, block), rest) };
  });
  return (
    <Page
      title={t(`workouts.${workout.id}`)}
      tint={tint}
      onBack={navigation.goBack}
      footer={<StartButton plan={plan} />}
    >
      <Words tint={color.muted}>
        {dotted(
          t(`tagNames.${equipmentTag(workout)}`),
          t(`difficulty.${workout.difficulty}`),
          t(`train.${workout.type}How`),
        )}
      </Words>
      <StatTiles
        stats={[
          { value: minutes, label: t('stats.minutes') },
          { value: plan.rounds, label: t('stats.rounds', { count: plan.rounds }) },
          { value: setCount(plan), label: t('stats.sets', { count: setCount(plan) }) },
        ]}
      />
      <MovementList title={t('train.eachRound')} rows={rows} tint={tint} />
      <EquipmentList workout={workout} />
    </Page>
  );
}
