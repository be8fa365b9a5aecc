import { compareScores, scoreGapInWords } from '@/features/progress/utils/amrapAttempts';
import { isCompleted } from '@/features/progress/utils/week';
import { scoreInWords } from '@/features/sessions/utils/amrapScore';
import { variantInWords } from '@/features/sessions/utils/weights';
import { ColumnChart } from '@/shared/components/ColumnChart';
import { Section } from '@/shared/components/Section';
import { useCopy } from '@/shared/copy';
import { dateOf } from '@/shared/utils/days';
import { dotted } from '@/shared/utils/dotted';

const TREND_ATTEMPTS = 12;

export function AmrapTrend({ sessions, tint }) {
  const { t, date } = useCopy();
  const attempts = sessions.filter(isCompleted).slice(-TREND_ATTEMPTS);
  if (attempts.length < 2) return null;
  const [before, last] = attempts.slice(-2).map(({ sections }) => sections[0]);
  const direction = ['trendDown', 'trendLevel', 'trendUp'][
    Math.sign(compareScores(last.score, before.score)) + 1
  ];
  const columns = attempts.map(({ day, totalReps, sections: [{ score }] }) => ({
    value: totalReps,
    shown: score.extraReps > 0 ? `${score.rounds}+${score.extraReps}` : score.rounds,
    name: date(dateOf(day), 'tinyDay'),
    spoken: `${date(dateOf(day), 'shortDay')}: ${scoreInWords(t, score)}`,
  }));
  return (
    <Section title={dotted(t('challenge.trend'), variantInWords(t, attempts[0]))}>
      <ColumnChart
        opensOnLast
        columns={columns}
        tint={tint}
        caption={t(`challenge.${direction}`, { gap: scoreGapInWords(t, last, before.score) })}
      />
    </Section>
  );
}
