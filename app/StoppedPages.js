import { reloadAppAsync } from 'expo';
import { putRunAway } from '@/features/run/services/runControl';
import { useRun } from '@/features/run/services/runStore';
import { useOpenResults } from '@/features/sessions/services/openResults';
import { ActionButton } from '@/shared/components/ActionButton';
import { Page } from '@/shared/components/Page';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { accent } from '@/shared/theme';
import { flushWrites } from '@/storage/writing';

function Stopped({ title, message, children }) {
  return (
    <Page fullScreen footer={children}>
      <ThemedText preset="pageTitle">{title}</ThemedText>
      <ThemedText>{message}</ThemedText>
    </Page>
  );
}

export function NewerData() {
  const { t } = useCopy();
  return <Stopped title={t('storage.newerTitle')} message={t('storage.newer')} />;
}

export function OtherTab({ onTakeOver }) {
  const { t } = useCopy();
  return (
    <Stopped title={t('storage.otherTabTitle')} message={t('storage.otherTab')}>
      <ActionButton testID="confirm" title={t('storage.takeOver')} fill={accent.red} onPress={onTakeOver} />
    </Stopped>
  );
}

/** Marks a failure that drawing the screens again cannot mend. */
export const needingRestart = (cause) =>
  Object.assign(new Error(cause?.message ?? cause), { needsRestart: true });

export function Crashed({ error, resetErrorBoundary }) {
  const { t } = useCopy();
  const { run } = useRun();
  const { sessionId: resultsId } = useOpenResults();
  const tryAgain = () =>
    error.needsRestart ? flushWrites().then(() => reloadAppAsync()) : resetErrorBoundary();
  const leave = () => putRunAway().then(tryAgain);
  return (
    <Stopped title={t('crash.title')} message={t('crash.message')}>
      <ActionButton title={t('actions.tryAgain')} fill={accent.red} onPress={tryAgain} />
      {(run ?? resultsId) && (
        <ActionButton title={t(run ? 'crash.saveAndGoHome' : 'crash.goHome')} onPress={leave} />
      )}
    </Stopped>
  );
}
