import { hasLogged } from '@/features/engine';
import { discardRun } from '@/features/run/services/runControl';
import { ActionButton } from '@/shared/components/ActionButton';
import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { useCopy } from '@/shared/copy';
import { color } from '@/shared/theme';
import { usePlayer } from '../hooks/usePlayer';

export function EndDialog() {
  const { t } = useCopy();
  const { run, act } = usePlayer();
  return (
    <ConfirmDialog
      title={t('player.endQuestion')}
      message={t(run.plan.challenge ? 'player.endKeepsReps' : 'player.endSavesUnfinished')}
      confirmTitle={t('player.endConfirm')}
      cancelTitle={t('player.keepGoing')}
      onConfirm={() => act({ type: 'end' })}
      deletes="other"
      otherAnswer={
        !hasLogged(run) && (
          <ActionButton title={t('player.discard')} tint={color.danger} onPress={discardRun} />
        )
      }
    />
  );
}
