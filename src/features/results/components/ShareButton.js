import { useState } from 'react';
import { ActionButton } from '@/shared/components/ActionButton';
import { Notice } from '@/shared/components/Notice';
import { useCopy } from '@/shared/copy';
import { logProblem } from '@/shared/services/problems';
import { useEarnedBy } from '../hooks/useEarnedBy';
import { shareResult } from '../services/shareResult';

export function ShareButton({ session }) {
  const { records } = useEarnedBy(session);
  const { t } = useCopy();
  const [status, setStatus] = useState('idle');

  async function share() {
    setStatus('sharing');
    try {
      await shareResult({
        session,
        highlight: records.length > 0 && t('results.newRecords', { count: records.length }),
      });
      setStatus('idle');
    } catch (error) {
      logProblem('share', error);
      setStatus('failed');
    }
  }

  return (
    <>
      <ActionButton icon="share" title={t('results.share')} disabled={status === 'sharing'} onPress={share} />
      {status === 'failed' && <Notice message={t('results.shareFailed')} />}
    </>
  );
}
