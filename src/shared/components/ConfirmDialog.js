import { useCopy } from '../copy';
import { useDialog } from '../hooks/useDialog';
import { useIsWithin } from '../hooks/useIsWithin';
import { color } from '../theme';
import { ActionButton } from './ActionButton';
import { Dialog } from './Dialog';
import { ControlsHeld } from './Tappable';

// Longer than a slow double tap on whatever opened the dialog.
const DELETION_HELD_MS = 1_000;

function HeldAtFirst({ children }) {
  return <ControlsHeld value={useIsWithin(DELETION_HELD_MS)}>{children}</ControlsHeld>;
}

/**
 * A yes-or-no dialog. An answer closes it, unless `staysOpen` leaves that to `onConfirm`.
 * `deletes` holds the confirm button for its first second, and `deletes="other"` holds `otherAnswer` instead.
 */
export function ConfirmDialog({
  confirmTitle,
  cancelTitle,
  fill = color.danger,
  staysOpen,
  deletes,
  cancelFirst,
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
  // The key starts the hold again when one question takes another's place.
  const heldIf = (isHeld, answer) =>
    isHeld ? <HeldAtFirst key={dialog.title}>{answer}</HeldAtFirst> : answer;
  const confirm = (
    <ActionButton
      testID="confirm"
      title={confirmTitle}
      fill={fill}
      onPress={staysOpen ? onConfirm : closing(onConfirm)}
    />
  );
  const cancel = (
    <ActionButton testID="cancel" title={cancelTitle ?? t('actions.cancel')} onPress={closing(onCancel)} />
  );
  return (
    <Dialog {...dialog}>
      {children}
      {cancelFirst && cancel}
      {heldIf(deletes && deletes !== 'other', confirm)}
      {heldIf(deletes === 'other', otherAnswer)}
      {!cancelFirst && cancel}
    </Dialog>
  );
}
