import { StyleSheet, View } from 'react-native';
import { useProfile } from '@/features/profile/services/profileStore';
import { choiceFor, chooseBell, useChoices } from '@/features/programme/services/choiceStore';
import { weightInWords } from '@/features/programme/utils/wording';
import { accentOfWorkout, stepsOf } from '@/features/programme/utils/workoutFacts';
import { WeightDialog } from '@/features/progress/components/WeightDialog';
import { ActionButton } from '@/shared/components/ActionButton';
import { UNKNOWN_FIGURE } from '@/shared/components/StatTiles';
import { useCopy } from '@/shared/copy';
import { useDialog } from '@/shared/hooks/useDialog';
import { layout, space } from '@/shared/theme';
import { takesChosenBell } from '../utils/plans';

function BellButton({ workoutId }) {
  const { t } = useCopy();
  const dialog = useDialog();
  useProfile();
  useChoices();
  const { bellKg } = choiceFor(workoutId);
  const title = weightInWords(t, bellKg) ?? UNKNOWN_FIGURE;
  const ask = () => dialog.show(<WeightDialog kg={bellKg} onChoose={(kg) => chooseBell(workoutId, kg)} />);
  return (
    <ActionButton
      testID="bell"
      title={title}
      label={`${t('equipment.weight')}: ${title}`}
      style={styles.narrow}
      onPress={ask}
    />
  );
}

/** Start, with the bell's weight beside it if the workout takes one. `other` is the props of one more button. */
export function StartRow({ workout, other, testID = 'start', onStart }) {
  const { t } = useCopy();
  return (
    <View style={layout.row}>
      {other && <ActionButton style={[layout.fill, styles.narrow]} {...other} />}
      {stepsOf(workout).some(takesChosenBell) && <BellButton workoutId={workout.id} />}
      <ActionButton
        testID={testID}
        icon={!other && 'play'}
        title={t('actions.start')}
        fill={accentOfWorkout(workout)}
        style={[layout.fill, styles.narrow]}
        onPress={onStart}
      />
    </View>
  );
}

const styles = StyleSheet.create({ narrow: { paddingHorizontal: space.sm } });
