import { useCopy } from '../copy';
import { color } from '../theme';
import { ActionButton } from './ActionButton';
import { Dialog } from './Dialog';

/**
 * A yes-or-no dialog. `swapped` puts the buttons the other way round, so that a double tap cannot answer
 * two questions in a row.
 */
export function Question({
  confirmTitle,
  cancelTitle,
  fill = color.danger,
  swapped,
  onConfirm,
  onCancel,
  ...dialog
}) {
  const { t } = useCopy();
  const buttons = [
    <ActionButton key="confirm" testID="confirm" title={confirmTitle} fill={fill} onPress={onConfirm} />,
    <ActionButton
      key="cancel"
      testID="cancel"
      title={cancelTitle ?? t('actions.cancel')}
      onPress={onCancel}
    />,
  ];
  return (
    <Dialog onDismiss={onCancel} {...dialog}>
      {dialog.children}
      {swapped ? buttons.reverse() : buttons}
    </Dialog>
  );
}
