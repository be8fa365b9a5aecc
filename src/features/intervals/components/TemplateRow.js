import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { startRun } from '@/features/player/services/runControl';
import { planOfTemplate } from '@/features/player/utils/plans';
import { ActionButton } from '@/shared/components/ActionButton';
import { Dialog } from '@/shared/components/Dialog';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { Question } from '@/shared/components/Question';
import { RoundButton } from '@/shared/components/RoundButton';
import { useCopy } from '@/shared/copy';
import { accent, color, flow } from '@/shared/theme';
import { useTemplates } from '../services/templateStore';
import { describeTimer } from '../utils/timerWording';

function TemplateMenu({ template, onClose }) {
  const { t } = useCopy();
  const navigation = useNavigation();
  const [deleting, setDeleting] = useState(false);

  function edit() {
    onClose();
    navigation.navigate('EditTimer', { templateId: template.id });
  }

  if (deleting) {
    return (
      <Question
        title={t('timer.deleteQuestion')}
        message={template.name}
        confirmTitle={t('actions.delete')}
        swapped
        onConfirm={() => useTemplates.remove(template.id)}
        onCancel={onClose}
      />
    );
  }
  return (
    <Dialog title={template.name} onDismiss={onClose}>
      <ActionButton icon="edit-2" title={t('actions.edit')} onPress={edit} />
      <ActionButton
        icon="trash-2"
        title={t('actions.delete')}
        tint={color.danger}
        onPress={() => setDeleting(true)}
      />
      <ActionButton testID="cancel" title={t('actions.cancel')} onPress={onClose} />
    </Dialog>
  );
}

/** A tap runs it. A long press opens its menu, as does the button beside it. */
export function TemplateRow({ template }) {
  const { t } = useCopy();
  const [menuOpen, setMenuOpen] = useState(false);
  const plan = planOfTemplate(template);
  const openMenu = () => setMenuOpen(true);
  return (
    <GestureHandlerRootView style={flow.row}>
      <GestureDetector gesture={Gesture.LongPress().runOnJS(true).onStart(openMenu)} touchAction="pan-y">
        <View style={flow.fill} collapsable={false}>
          <ListRow
            testID="template-row"
            title={template.name}
            detail={describeTimer(t, plan)}
            trailing={<Icon name="play" size={20} tint={accent.blue} />}
            onPress={() => startRun(plan)}
            // With a handler here, the release after a long press is no tap.
            onLongPress={openMenu}
          />
        </View>
      </GestureDetector>
      <RoundButton
        icon="more-vertical"
        label={t('timer.options', { name: template.name })}
        onPress={openMenu}
      />
      {menuOpen && <TemplateMenu template={template} onClose={() => setMenuOpen(false)} />}
    </GestureHandlerRootView>
  );
}
