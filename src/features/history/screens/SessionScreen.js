import { movementName, nameOf } from '@/features/programme/utils/wording';
import { accentOf } from '@/features/programme/utils/workoutFacts';
import { UnfinishedTag } from '@/features/sessions/components/SessionRow';
import { SplitsChart } from '@/features/sessions/components/SplitsChart';
import { deleteSession, findSession, useSessions } from '@/features/sessions/services/sessionStore';
import { loggedAmount } from '@/features/sessions/utils/loggedAmount';
import { sessionStats } from '@/features/sessions/utils/sessionStats';
import { ActionButton } from '@/shared/components/ActionButton';
import { Disc } from '@/shared/components/Disc';
import { ListRow } from '@/shared/components/ListRow';
import { Page } from '@/shared/components/Page';
import { Question } from '@/shared/components/Question';
import { Section } from '@/shared/components/Section';
import { StatTiles } from '@/shared/components/StatTiles';
import { Words } from '@/shared/components/Words';
import { useCopy } from '@/shared/copy';
import { useDialog } from '@/shared/hooks/useDialog';
import { color } from '@/shared/theme';
import { dateOf } from '@/shared/utils/days';
import { dotted } from '@/shared/utils/dotted';

function LoggedSets({ session }) {
  const { t } = useCopy();
  if (session.sets.length === 0) return null;
  const isAmrap = session.rounds !== undefined;
  return (
    <Section title={t(isAmrap ? 'session.totals' : 'stats.sets')}>
      {session.sets.map((set, index) => (
        <ListRow
          key={index}
          accessible
          leading={<Disc number={index + 1} fill={accentOf(session)} size={28} />}
          title={movementName(t, set)}
          value={loggedAmount(t, set)}
        />
      ))}
      {session.extraReps > 0 && (
        <ListRow accessible title={t('results.partRound')} value={session.extraReps} />
      )}
    </Section>
  );
}

export function SessionScreen({ navigation, route }) {
  const { t, date } = useCopy();
  const session = useSessions(({ sessions }) => findSession(sessions, route.params.sessionId));
  const dialog = useDialog();
  if (!session) return <Page onBack={navigation.goBack} />;

  function remove() {
    deleteSession(session);
    navigation.goBack();
  }

  return (
    <Page title={nameOf(t, session)} tint={accentOf(session)} onBack={navigation.goBack}>
      <Words tint={color.muted}>
        {dotted(date(dateOf(session.day), 'longDay'), session.rating && t(`ratings.${session.rating}`))}
      </Words>
      <UnfinishedTag session={session} />
      <StatTiles stats={sessionStats(t, session)} />
      {session.splitsMs && <SplitsChart session={session} />}
      <LoggedSets session={session} />
      <ActionButton
        icon="trash-2"
        title={t('history.delete')}
        tint={color.danger}
        onPress={() =>
          dialog.show(
            <Question
              title={t('history.deleteQuestion')}
              message={t('history.deleteEffect')}
              confirmTitle={t('actions.delete')}
              onConfirm={remove}
            />,
          )
        }
      />
    </Page>
  );
}
