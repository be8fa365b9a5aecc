import { memo } from 'react';
import { editCopy, editSaved } from '@/features/editor/services/openEditor';
import { effectiveRestSec, setCount, spansOf } from '@/features/engine';
import { EquipmentList } from '@/features/guide/components/EquipmentList';
import { MovementList } from '@/features/guide/components/MovementList';
import { DeleteWorkoutDialog } from '@/features/programme/components/DeleteWorkoutDialog';
import { chooseEasier } from '@/features/programme/services/choiceStore';
import { useWorkout } from '@/features/programme/services/findWorkout';
import { canBeEasier } from '@/features/programme/utils/easier';
import { workoutName } from '@/features/programme/utils/wording';
import { accentOfWorkout, equipmentTag, stepsOf } from '@/features/programme/utils/workoutFacts';
import { LastTime } from '@/features/progress/components/LastTime';
import { WorkoutBests } from '@/features/progress/components/WorkoutBests';
import { StartRow } from '@/features/run/components/StartRow';
import { startRun } from '@/features/run/services/runControl';
import { sectionName } from '@/features/sessions/utils/sectionResult';
import { ActionButton } from '@/shared/components/ActionButton';
import { Page } from '@/shared/components/Page';
import { ShortList } from '@/shared/components/ShortList';
import { StatTiles } from '@/shared/components/StatTiles';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { useBackWhenGone } from '@/shared/hooks/useBackWhenGone';
import { useDialog } from '@/shared/hooks/useDialog';
import { color } from '@/shared/theme';
import { dotted } from '@/shared/utils/dotted';
import { clockDuration, shortDuration } from '@/shared/utils/durations';
import { useWorkoutOutline } from '../hooks/useWorkoutOutline';

/** "EMOM · 12 × 60 s", and the like. */
function clockInWords(t, section) {
  const { rounds, intervals, intervalSec, capSec, untilMissed, restAfterSec } = section;
  return dotted(
    sectionName(t, section),
    rounds > 1 && t('units.rounds', { count: rounds }),
    intervals && `${intervals} × ${shortDuration(t, intervalSec)}`,
    untilMissed && t('editor.untilMissed'),
    capSec && clockDuration(capSec),
    restAfterSec > 0 && t('train.thenRest', { time: shortDuration(t, restAfterSec) }),
  );
}

function statsOf(t, plan, minutes) {
  const counted = (unit, count) => ({ value: count, label: t(`stats.${unit}`, { count }) });
  const [{ count, perRound }, ...later] = spansOf(plan);
  return [
    { value: minutes, label: t('stats.minutes.other') },
    later.length > 0
      ? counted('sections', later.length + 1)
      : count > 1 && counted('rounds', Math.ceil(count / perRound)),
    setCount(plan) > 1 && counted('sets', setCount(plan)),
  ].filter(Boolean);
}

function OwnWorkoutActions({ navigation, workout }) {
  const { t } = useCopy();
  const dialog = useDialog();
  return (
    <>
      <ActionButton icon="edit-2" title={t('actions.edit')} onPress={() => editSaved(navigation, workout)} />
      <ActionButton icon="copy" title={t('editor.duplicate')} onPress={() => editCopy(navigation, workout)} />
      <ActionButton
        icon="trash-2"
        title={t('actions.delete')}
        tint={color.danger}
        onPress={() => dialog.show(<DeleteWorkoutDialog workout={workout} />)}
      />
    </>
  );
}

// Or it would be drawn again as it loses the focus, just when Start is waiting for the player.
const WorkoutPage = memo(function WorkoutPage({ navigation, workout }) {
  const { t } = useCopy();
  const { plan, restScale, minutes } = useWorkoutOutline(workout);
  const tint = accentOfWorkout(workout);
  const restOf = (seconds) => effectiveRestSec(seconds, plan.restBaseSec, restScale);
  return (
    <Page
      title={workoutName(t, workout)}
      tint={tint}
      onBack={navigation.goBack}
      footer={<StartRow workout={workout} onStart={() => startRun(plan)} />}
    >
      {workout.difficulty && (
        <ThemedText tint={color.muted}>
          {dotted(
            t(`tagNames.${equipmentTag(workout)}`),
            t(`difficulty.${workout.difficulty}`),
            t(`train.${workout.sections[0].type}How`),
          )}
        </ThemedText>
      )}
      <StatTiles stats={statsOf(t, plan, minutes)} />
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
      <ShortList
        items={plan.sections}
        first={3}
        renderItem={(section, index) => (
          <MovementList
            key={index}
            title={workout.name ? clockInWords(t, section) : t('train.eachRound')}
            section={section}
            restOf={restOf}
            tint={tint}
          />
        )}
      />
      {stepsOf(plan).some(({ exerciseId }) => exerciseId) && (
        <ThemedText preset="detail">{t('train.tapForGuide')}</ThemedText>
      )}
      <EquipmentList plan={plan} />
      {workout.name ? (
        <OwnWorkoutActions navigation={navigation} workout={workout} />
      ) : (
        <ActionButton
          icon="copy"
          title={t('editor.copyAndEdit')}
          onPress={() => editCopy(navigation, workout)}
        />
      )}
    </Page>
  );
});

export function WorkoutScreen({ navigation, route }) {
  const workout = useWorkout(route.params.workoutId);
  useBackWhenGone(workout);
  return workout ? <WorkoutPage navigation={navigation} workout={workout} /> : null;
}
