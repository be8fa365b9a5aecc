import { useState } from 'react';
import { ActionButton } from '@/shared/components/ActionButton';
import { FailureDialog } from '@/shared/components/FailureDialog';
import { useCopy } from '@/shared/copy';
import { useDialog } from '@/shared/hooks/useDialog';
import { logProblem } from '@/shared/services/problems';
import { useEarnedBy } from '../hooks/useEarnedBy';
import { shareResult } from '../services/shareResult';

export function ShareButton({ session }) {
  const { t } = useCopy();
  const dialog = useDialog();
  const { records } = useEarnedBy(session);
  const [sharing, setSharing] = useState(false);

  async function share() {
    setSharing(true);
    try {
      await shareResult(session, records);
    } catch (error) {
      logProblem('share', error);
      dialog.show(
        <FailureDialog title={t('results.share')} message={t('results.shareFailed')} onRetry={share} />,
      );
    }
    setSharing(false);
  }

  return <ActionButton icon="share" title={t('results.share')} disabled={sharing} onPress={share} />;
}
