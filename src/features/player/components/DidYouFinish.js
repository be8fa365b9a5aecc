import { answerIfFinished } from '@/features/run/services/runControl';
import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { useCopy } from '@/shared/copy';
import { color } from '@/shared/theme';

export function DidYouFinish() {
  const { t } = useCopy();
  return (
    <ConfirmDialog
      title={t('player.didYouFinish')}
      message={t('player.didYouFinishWhy')}
      confirmTitle={t('player.yesFinished')}
      cancelTitle={t('player.notFinished')}
      fill={color.success}
      onConfirm={() => answerIfFinished(true)}
      onCancel={() => answerIfFinished(false)}
      // Back is not an answer.
      onDismiss={() => {}}
    />
  );
}
