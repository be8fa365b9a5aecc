import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { nameOf, weightInWords } from '@/features/programme/utils/wording';
import { RecordList } from '@/features/progress/components/RecordList';
import { useHistory } from '@/features/progress/hooks/useHistory';
import { useRecords } from '@/features/progress/services/tallyStore';
import { bestSetKeyOf, longestHoldKeyOf } from '@/features/progress/utils/recordKeys';
import { loggedAmount, totalsByMovement } from '@/features/sessions/utils/loggedAmount';
import { weightsOf } from '@/features/sessions/utils/weights';
import { ListRow } from '@/shared/components/ListRow';
import { Section } from '@/shared/components/Section';
import { useCopy } from '@/shared/copy';
import { dateOf } from '@/shared/utils/days';
import { dotted } from '@/shared/utils/dotted';

const RECENT_SESSIONS = 5;

function recentWith(sessions, exerciseId) {
  const recent = [];
  for (let index = sessions.length - 1; index >= 0 && recent.length < RECENT_SESSIONS; index -= 1) {
    const sets = sessions[index].sets.filter(
      (set) => set.exerciseId === exerciseId && set.outcome !== 'passed',
    );
    if (sets.length > 0) recent.push({ session: sessions[index], sets });
  }
  return recent;
}

/** A movement's best set at each weight, and the last sessions that had it. */
export function MovementHistory({ exerciseId }) {
  const { t, date } = useCopy();
  const navigation = useNavigation();
  const { sessions } = useHistory();
  const keys = [bestSetKeyOf(exerciseId), longestHoldKeyOf({ exerciseId })];
  const records = useRecords().filter(({ key }) => keys.includes(key));
  const recent = useMemo(() => recentWith(sessions, exerciseId), [sessions, exerciseId]);
  return (
    <>
      {records.length > 0 && (
        <Section title={t('history.bests')}>
          <RecordList records={records} />
        </Section>
      )}
      {recent.length > 0 && (
        <Section title={t('history.recent')}>
          {recent.map(({ session, sets }) => (
            <ListRow
              key={session.id}
              title={nameOf(t, session)}
              detail={dotted(
                date(dateOf(session.day), 'shortDay'),
                ...totalsByMovement(sets).map((total) => loggedAmount(t, total)),
                weightInWords(t, weightsOf(sets)),
              )}
              onPress={() => navigation.push('Session', { sessionId: session.id })}
            />
          ))}
        </Section>
      )}
    </>
  );
}
