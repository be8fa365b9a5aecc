import { accentOf } from '@/features/programme/utils/workoutFacts';
import { ActionButton } from '@/shared/components/ActionButton';
import { useCopy } from '@/shared/copy';
import { startRun } from '../services/runControl';

export function StartButton({ plan, style }) {
  const { t } = useCopy();
  return (
    <ActionButton
      testID="start"
      icon="play"
      style={style}
      title={t('actions.start')}
      fill={accentOf(plan)}
      onPress={() => startRun(plan)}
    />
  );
}
