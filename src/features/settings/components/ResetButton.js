import { useState } from 'react';
import { ActionButton } from '@/shared/components/ActionButton';
import { Notice } from '@/shared/components/Notice';
import { Question } from '@/shared/components/Question';
import { useCopy } from '@/shared/copy';
import { color } from '@/shared/theme';
import { resetAppData } from '../services/appData';

export function ResetButton() {
  const { t } = useCopy();
  const [stage, setStage] = useState('idle');

  function reset() {
    setStage('idle');
    resetAppData().catch(() => setStage('failed'));
  }

  return (
    <>
      <ActionButton
        icon="trash-2"
        title={t('reset.title')}
        tint={color.danger}
        onPress={() => setStage('first')}
      />
      {stage === 'failed' && <Notice message={t('reset.failed')} />}
      {['first', 'second'].includes(stage) && (
        <Question
          title={t(`reset.${stage}Question`)}
          message={t(`reset.${stage}Warning`)}
          confirmTitle={t(`reset.${stage}Confirm`)}
          swapped={stage === 'second'}
          onConfirm={stage === 'first' ? () => setStage('second') : reset}
          onCancel={() => setStage('idle')}
        />
      )}
    </>
  );
}
