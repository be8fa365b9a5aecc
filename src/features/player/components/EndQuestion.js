import { Question } from '@/shared/components/Question';
import { useCopy } from '@/shared/copy';
import { usePlayer } from '../hooks/usePlayer';

export function EndQuestion() {
  const { t } = useCopy();
  const { run, act } = usePlayer();
  return (
    <Question
      title={t('player.endQuestion')}
      message={t(run.plan.challenge ? 'player.endKeepsReps' : 'player.endSavesUnfinished')}
      confirmTitle={t('player.endConfirm')}
      cancelTitle={t('player.keepGoing')}
      onConfirm={() => act({ type: 'end' })}
    />
  );
}
