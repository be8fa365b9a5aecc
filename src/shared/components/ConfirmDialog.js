import { useCopy } from '../copy';
import { useDialog } from '../hooks/useDialog';
import { color } from '../theme';
import { ActionButton } from './ActionButton';
import { Dialog } from './Dialog';

/** A yes-or-no dialog. An answer closes it, unless `staysOpen` leaves that to `onConfirm`. */
export function ConfirmDialog({
  confirmTitle,
  cancelTitle,
  fill = color.danger,
  staysOpen,
  onConfirm,
  onCancel,
  otherAnswer,
  children,
  ...dialog
}) {
  const { t } = useCopy();
  const { close } = useDialog();
  const closing = (answer) => () => {
    close();
    answer?.();
  };
  return (
    <Dialog {...dialog}>
      {children}

      <ActionButton
        testID="confirm"
        title={confirmTitle}
        fill={fill}
        onPress={staysOpen ? onConfirm : closing(onConfirm)}
      />
      {otherAnswer}
      <ActionButton testID="cancel" title={cancelTitle ?? t('actions.cancel')} onPress={closing(onCancel)} />
    </Dialog>
  );
}
