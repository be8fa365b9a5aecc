import { accentOf } from '@/features/programme/utils/workoutFacts';
import { ColumnChart } from '@/shared/components/ColumnChart';
import { Section } from '@/shared/components/Section';
import { useCopy } from '@/shared/copy';
import { minutesAndSeconds } from '@/shared/utils/durations';
import { countedSplitsMs, roundSeconds } from '../utils/amrapScore';

/** The time of each round of an AMRAP. */
export function SplitsChart({ session }) {
  const { t } = useCopy();
  const seconds = roundSeconds(countedSplitsMs(session));
  if (seconds.length === 0) return null;
  const columns = seconds.map((value, index) => ({
    value,
    label: `${t('session.roundNumber', { number: index + 1 })} ${minutesAndSeconds(value)}`,
  }));
  const caption = t('session.splitRange', {
    fastest: minutesAndSeconds(Math.min(...seconds)),
    slowest: minutesAndSeconds(Math.max(...seconds)),
  });
  return (
    <Section title={t('session.splits')}>
      <ColumnChart columns={columns} tint={accentOf(session)} caption={caption} />
    </Section>
  );
}
