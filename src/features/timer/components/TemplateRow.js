import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { editSaved } from '@/features/editor/services/openEditor';
import { isQuickTimer } from '@/features/editor/utils/draft';
import { describeTimer } from '@/features/editor/utils/planWording';
import { DeleteWorkoutDialog } from '@/features/programme/components/DeleteWorkoutDialog';
import { usePlannedWorkout } from '@/features/run/services/plannedWorkout';
import { startRun } from '@/features/run/services/runControl';
import { ActionButton } from '@/shared/components/ActionButton';
import { Dialog } from '@/shared/components/Dialog';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { RoundButton } from '@/shared/components/RoundButton';
import { useCopy } from '@/shared/copy';
import { useDialog } from '@/shared/hooks/useDialog';
import { screenPresses } from '@/shared/services/presses';
import { accent, color, layout } from '@/shared/theme';

function TemplateMenu({ template, onEdit }) {
  const { t } = useCopy();
  const dialog = useDialog();

  function edit() {
    dialog.close();
    onEdit();
  }

  const askToDelete = () => dialog.show(<DeleteWorkoutDialog workout={template} />);

  return (
    <Dialog title={template.name}>
      <ActionButton icon="edit-2" title={t('actions.edit')} onPress={edit} />
      <ActionButton icon="trash-2" title={t('actions.delete')} tint={color.danger} onPress={askToDelete} />
      <ActionButton testID="cancel" title={t('actions.cancel')} onPress={dialog.close} />
    </Dialog>
  );
}

/** A tap runs it. A long press opens its menu, as does the button beside it. */
export function TemplateRow({ template }) {
  const { t } = useCopy();
  const navigation = useNavigation();
  const dialog = useDialog();
  const plan = usePlannedWorkout(template);
  const edit = () =>
    isQuickTimer(template) ? navigation.navigate('EditTimer', { template }) : editSaved(navigation, template);
  const openMenu = () => dialog.show(<TemplateMenu template={template} onEdit={edit} />);

  function hold() {
    screenPresses.spend();
    openMenu();
  }

  return (
    <View style={layout.row}>
      <GestureDetector gesture={Gesture.LongPress().runOnJS(true).onStart(hold)} touchAction="pan-y">
        <View style={layout.fill} collapsable={false}>
          <ListRow
            testID="template-row"
            title={template.name}
            detail={describeTimer(t, plan)}
            trailing={<Icon name="play" size={20} tint={accent.blue} />}
            onPress={() => startRun(plan)}
            // With a handler here, the release after a long press is no tap.
            onLongPress={hold}
          />
        </View>
      </GestureDetector>
      <RoundButton
        icon="more-vertical"
        label={t('timer.options', { name: template.name })}
        onPress={openMenu}
      />
    </View>
  );
}
