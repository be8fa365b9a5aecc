import { nameOf } from '@/features/programme/utils/wording';
import { Page } from '@/shared/components/Page';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { useBackPress } from '@/shared/hooks/useBackPress';
import { DoubtQuestion } from '../components/DoubtQuestion';

/** Stands between the player and Results for a run that is over but has a question left. */
export function EndedInDoubtScreen({ run }) {
  const { t } = useCopy();
  useBackPress(() => {});
  return (
    <Page fullScreen>
      <ThemedText preset="pageTitle">{nameOf(t, run.plan)}</ThemedText>
      <DoubtQuestion run={run} />
    </Page>
  );
}
