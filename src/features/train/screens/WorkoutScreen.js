import { editCopy } from '@/features/editor/services/openEditor';
import { firstRound, restSecAfterSet, setCount } from '@/features/engine';
import { EquipmentList } from '@/features/guide/components/EquipmentList';
import { MovementList } from '@/features/guide/components/MovementList';
import { WORKOUT_BY_ID } from '@/features/programme/constants/workouts';
import { chooseEasier } from '@/features/programme/services/choiceStore';
import { canBeEasier } from '@/features/programme/utils/easier';
import { setTarget } from '@/features/programme/utils/wording';
import { equipmentTag } from '@/features/programme/utils/workoutFacts';
import { WorkoutBests } from '@/features/progress/components/WorkoutBests';
import { useLastSession } from '@/features/progress/hooks/useHistory';
import { StartRow } from '@/features/run/components/StartRow';
import { startRun } from '@/features/run/services/runControl';
import { resultOf } from '@/features/sessions/components/SessionRow';
import { variantInWords } from '@/features/sessions/utils/weights';
import { ActionButton } from '@/shared/components/ActionButton';
import { Page } from '@/shared/components/Page';
import { StatTiles } from '@/shared/components/StatTiles';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { accent, color } from '@/shared/theme';
import { dateOf } from '@/shared/utils/days';
import { dotted } from '@/shared/utils/dotted';
import { clockDuration, shortDuration } from '@/shared/utils/durations';
import { useWorkoutOutline } from '../hooks/useWorkoutOutline';

function LastTime({ workout }) {
  const { t, date } = useCopy();
  const last = useLastSession(workout.id);
  if (!last) return null;
  return (
    <ThemedText preset="detail">
      {dotted(
        t('train.lastTime', { date: date(dateOf(last.day), 'shortDay') }),
        t('session.took', { time: clockDuration(last.activeSec) }),
        resultOf(t, last),
        variantInWords(t, last),
        last.rating && t(`ratings.${last.rating}`),
      )}
    </ThemedText>
  );
}

export function WorkoutScreen({ navigation, route }) {
  const { t } = useCopy();
  const workout = WORKOUT_BY_ID[route.params.workoutId];
  const { plan, restScale, minutes } = useWorkoutOutline(workout);
  const tint = accent[workout.accent];
  const rows = firstRound(plan).map((block, index) => {
    const restSec = restSecAfterSet(plan, index, restScale);
    const rest = restSec > 0 && t('train.thenRest', { time: shortDuration(t, restSec) });
    return { exerciseId: block.exerciseId, target: dotted(setTarget(t, block), rest) };
  });
  const rounds = setCount(plan) / rows.length;

  return (
    <Page
      title={t(`workouts.${workout.id}`)}
      tint={tint}
      onBack={navigation.goBack}
      footer={<StartRow workout={workout} onStart={() => startRun(plan)} />}
    >
      <ThemedText tint={color.muted}>
        {dotted(
          t(`tagNames.${equipmentTag(workout)}`),
          t(`difficulty.${workout.difficulty}`),
          t(`train.${workout.sections[0].type}How`),
        )}
      </ThemedText>
      <StatTiles
        stats={[
          { value: minutes, label: t('stats.minutes.other') },
          { value: rounds, label: t('stats.rounds', { count: rounds }) },
          { value: setCount(plan), label: t('stats.sets', { count: setCount(plan) }) },
        ]}
      />
      <LastTime workout={workout} />
      <WorkoutBests workout={workout} />
      {canBeEasier(workout) && (
        <SwitchRow
          title={t('train.easier')}
          detail={t('train.easierHow')}
          value={Boolean(plan.easier)}
          onChange={(easier) => chooseEasier(workout.id, easier)}
        />
      )}
      <MovementList title={t('train.eachRound')} rows={rows} tint={tint} />
      <EquipmentList plan={plan} />
      <ActionButton
        icon="copy"
        title={t('editor.copyAndEdit')}
        onPress={() => editCopy(navigation, workout)}
      />
    </Page>
  );
}
