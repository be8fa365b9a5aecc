import { ListRow } from '@/shared/components/ListRow';
import { Section } from '@/shared/components/Section';
import { ShortList } from '@/shared/components/ShortList';
import { useCopy } from '@/shared/copy';
import { dateOf } from '@/shared/utils/days';
import { dotted } from '@/shared/utils/dotted';
import { tookInWords } from '../utils/attemptFacts';

export function EarlierAttempts({ attempts, target }) {
  const { t, date } = useCopy();
  if (attempts.length === 0) return null;
  const renderAttempt = ({ number, sessions, reps, completion }) => (
    <ListRow
      key={number}
      accessible
      title={t('challenge.attempt', { number })}
      detail={dotted(
        date(dateOf(sessions.at(-1).day), 'shortDay'),
        t('units.sessions', { count: sessions.length }),
      )}
      value={completion ? tookInWords(t, completion) : `${reps}/${target}`}
    />
  );
  return (
    <Section title={t('challenge.earlierAttempts')}>
      <ShortList items={[...attempts].reverse()} renderItem={renderAttempt} />
    </Section>
  );
}
