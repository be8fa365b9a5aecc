import { resetAppData } from '@/features/appData/services/appData';
import { ActionButton } from '@/shared/components/ActionButton';
import { Failure } from '@/shared/components/Failure';
import { Question } from '@/shared/components/Question';
import { useCopy } from '@/shared/copy';
import { useDialog } from '@/shared/hooks/useDialog';
import { color } from '@/shared/theme';

function ResetQuestion({ stage, onConfirm }) {
  const { t } = useCopy();
  return (
    <Question
      title={t(`reset.${stage}Question`)}
      message={t(`reset.${stage}Warning`)}
      confirmTitle={t(`reset.${stage}Confirm`)}

      onConfirm={onConfirm}
    />
  );
}

export function ResetButton() {
  const { t } = useCopy();
  const { show } = useDialog();
  const reset = () =>
    resetAppData().catch(() =>
      show(<Failure title={t('reset.title')} message={t('reset.failed')} onRetry={reset} />),
    );
  const askAgain = () => show(<ResetQuestion key="second" stage="second" onConfirm={reset} />);
  return (
    <ActionButton
      icon="trash-2"
      title={t('reset.title')}
      tint={color.danger}
      onPress={() => show(<ResetQuestion stage="first" onConfirm={askAgain} />)}
    />
  );
}
