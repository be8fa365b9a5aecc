import { useCopy } from '../copy';
import { color } from '../theme';
import { ConfirmDialog } from './ConfirmDialog';

/** A dialog for something that did not work, so that it is seen wherever the page is scrolled to. */
export function FailureDialog({ onRetry, ...dialog }) {
  const { t } = useCopy();
  return (
    <ConfirmDialog confirmTitle={t('actions.tryAgain')} fill={color.text} onConfirm={onRetry} {...dialog} />
  );
}
