import { ColumnChart } from '@/shared/components/ColumnChart';
import { Section } from '@/shared/components/Section';
import { useCopy } from '@/shared/copy';
import { clockDuration } from '@/shared/utils/durations';
import { roundSeconds } from '../utils/amrapScore';

/** The time of each round of an AMRAP. */
export function SplitsChart({ splitsMs, tint }) {
  const { t } = useCopy();
  const seconds = roundSeconds(splitsMs);
  if (seconds.length === 0) return null;
  const columns = seconds.map((value, index) => ({
    value,
    shown: clockDuration(value),
    name: index + 1,
    spoken: `${t('session.roundNumber', { number: index + 1 })}, ${clockDuration(value)}`,
  }));
  const caption = t('session.splitRange', {
    fastest: clockDuration(Math.min(...seconds)),
    slowest: clockDuration(Math.max(...seconds)),
  });
  return (
    <Section title={t('session.splits')}>
      <ColumnChart columns={columns} tint={tint} caption={caption} />
    </Section>
  );
}
