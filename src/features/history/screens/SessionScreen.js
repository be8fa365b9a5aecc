import { nameOf } from '@/features/programme/utils/wording';
import { accentOf } from '@/features/programme/utils/workoutFacts';
import { deletingReopensChallenge } from '@/features/progress/services/correctSession';
import { Corrections } from '@/features/results/components/Corrections';
import { Rating } from '@/features/results/components/Rating';
import { Recap } from '@/features/results/components/Recap';
import { hasScoreFields, SectionResults } from '@/features/results/components/SectionResults';
import { ShareButton } from '@/features/results/components/ShareButton';
import { startInWords, UnfinishedTag } from '@/features/sessions/components/SessionRow';
import { deleteSession, findSession, useSessions } from '@/features/sessions/services/sessionStore';
import { hasScore } from '@/features/sessions/utils/amrapScore';
import { sessionStats } from '@/features/sessions/utils/sessionStats';
import { weightsOf } from '@/features/sessions/utils/weights';
import { ActionButton } from '@/shared/components/ActionButton';
import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { Page } from '@/shared/components/Page';
import { StatTiles } from '@/shared/components/StatTiles';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { useBackWhenGone } from '@/shared/hooks/useBackWhenGone';
import { useDialog } from '@/shared/hooks/useDialog';
import { color } from '@/shared/theme';
import { dateOf } from '@/shared/utils/days';
import { dotted } from '@/shared/utils/dotted';

export function SessionScreen({ navigation, route }) {
  const { t, date, number } = useCopy();
  const dialog = useDialog();
  const session = useSessions(({ sessions }) => findSession(sessions, route.params.sessionId));
  useBackWhenGone(session);

  if (!session) return null;
  const askToDelete = () =>
    dialog.show(
      <ConfirmDialog
        title={t('history.deleteQuestion')}
        message={[
          deletingReopensChallenge(session) && t('session.reopensChallenge'),
          t('history.deleteEffect'),
        ]
          .filter(Boolean)
          .join(' ')}
        confirmTitle={t('actions.delete')}
        deletes
        onConfirm={() => deleteSession(session)}
      />,
    );

  return (
    <Page
      title={nameOf(t, session)}
      tint={accentOf(session)}
      hasFields={hasScoreFields(session)}
      onBack={navigation.goBack}
    >
      <ThemedText tint={color.muted}>
        {dotted(
          date(dateOf(session.day), 'longDay'),
          startInWords({ t, date }, session),
          ...weightsOf(session.sets).map((kg) => t('equipment.bell', { weight: number(kg) })),
        )}
      </ThemedText>
      <UnfinishedTag session={session} />
      <StatTiles stats={sessionStats(t, session)} />
      <Rating session={session} />
      <SectionResults session={session} />
      {hasScore(session) && <Recap session={session} />}
      <Corrections session={session} />
      <ShareButton session={session} />
      <ActionButton icon="trash-2" title={t('history.delete')} tint={color.danger} onPress={askToDelete} />
    </Page>
  );
}
