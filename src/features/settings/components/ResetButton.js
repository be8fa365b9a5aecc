import { resetAppData } from '@/features/appData/services/appData';
import { ActionButton } from '@/shared/components/ActionButton';
import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { FailureDialog } from '@/shared/components/FailureDialog';
import { useCopy } from '@/shared/copy';
import { useDialog } from '@/shared/hooks/useDialog';
import { color } from '@/shared/theme';

function ResetDialog({ stage, ...answers }) {
  const { t } = useCopy();
  return (
    <ConfirmDialog
      title={t(`reset.${stage}Question`)}
      message={t(`reset.${stage}Warning`)}
      confirmTitle={t(`reset.${stage}Confirm`)}
      {...answers}
    />
  );
}

export function ResetButton() {
  const { t } = useCopy();
  const { show } = useDialog();
  const reset = () =>
    resetAppData().catch(() =>
      show(<FailureDialog title={t('reset.title')} message={t('reset.failed')} onRetry={reset} />),
    );
  // Cancel takes the place of the first confirmation's button, so no run of taps on one spot passes both.
  const askAgain = () =>
    show(<ResetDialog key="second" stage="second" deletes cancelFirst onConfirm={reset} />);
  return (
    <ActionButton
      icon="trash-2"
      title={t('reset.title')}
      tint={color.danger}
      onPress={() => show(<ResetDialog stage="first" onConfirm={askAgain} />)}
    />
  );
}
