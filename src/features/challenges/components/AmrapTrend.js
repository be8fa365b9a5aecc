import { compareScores, scoreGapInWords } from '@/features/progress/utils/amrapAttempts';
import { isCompleted } from '@/features/progress/utils/week';
import { scoreInWords } from '@/features/sessions/utils/amrapScore';
import { ColumnChart } from '@/shared/components/ColumnChart';
import { Section } from '@/shared/components/Section';
import { useCopy } from '@/shared/copy';
import { dateOf } from '@/shared/utils/days';

const TREND_ATTEMPTS = 12;

export function AmrapTrend({ sessions, tint }) {
  const { t, date } = useCopy();
  const attempts = sessions.filter(isCompleted).slice(-TREND_ATTEMPTS);
  if (attempts.length < 2) return null;
  const [before, last] = attempts.slice(-2);
  const direction = ['trendDown', 'trendLevel', 'trendUp'][Math.sign(compareScores(last, before)) + 1];
  const columns = attempts.map((attempt) => ({
    value: attempt.totalReps,
    shown: attempt.extraReps > 0 ? `${attempt.rounds}+${attempt.extraReps}` : attempt.rounds,
    name: date(dateOf(attempt.day), 'tinyDay'),
    spoken: `${date(dateOf(attempt.day), 'shortDay')}: ${scoreInWords(t, attempt)}`,
  }));
  return (
    <Section title={t('challenge.trend')}>
      <ColumnChart
        opensOnLast
        columns={columns}
        tint={tint}
        caption={t(`challenge.${direction}`, { gap: scoreGapInWords(t, last, before) })}
      />
    </Section>
  );
}
