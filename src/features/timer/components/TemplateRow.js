import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { describeTimer } from '@/features/editor/utils/planWording';
import { traitsOf } from '@/features/engine';
import { useTemplates } from '@/features/programme/services/templateStore';
import { startRun } from '@/features/run/services/runControl';
import { planOfWorkout } from '@/features/run/utils/plans';
import { ActionButton } from '@/shared/components/ActionButton';
import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { Dialog } from '@/shared/components/Dialog';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { RoundButton } from '@/shared/components/RoundButton';
import { useCopy } from '@/shared/copy';
import { useDialog } from '@/shared/hooks/useDialog';
import { screenPresses } from '@/shared/services/presses';
import { accent, color, layout, space } from '@/shared/theme';

function TemplateMenu({ template, onEdit }) {
  const { t } = useCopy();
  const dialog = useDialog();

  function edit() {
    dialog.close();
    onEdit();
  }

  const askToDelete = () =>
    dialog.show(
      <ConfirmDialog
        title={t('timer.deleteQuestion')}
        message={template.name}
        confirmTitle={t('actions.delete')}
        deletes
        onConfirm={() => useTemplates.remove(template.id)}
      />,
    );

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
  const plan = planOfWorkout(template);
  const edit = () =>
    navigation.navigate(traitsOf(template.sections[0]).inEditor ? 'EditWorkout' : 'EditTimer', { template });
  const openMenu = () => dialog.show(<TemplateMenu template={template} onEdit={edit} />);

  function hold() {
    screenPresses.spend();
    openMenu();
  }

  return (
    <View style={[layout.row, { paddingTop: space.sm }]}>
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
