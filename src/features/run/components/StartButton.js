import { accentOf } from '@/features/programme/utils/workoutFacts';
import { ActionButton } from '@/shared/components/ActionButton';
import { useCopy } from '@/shared/copy';
import { startRun } from '../services/runControl';

export function StartButton({ plan }) {
  const { t } = useCopy();
  return (
    <ActionButton
      testID="start"
      icon="play"
      title={t('actions.start')}
      fill={accentOf(plan)}
      onPress={() => startRun(plan)}
    />
  );
}
