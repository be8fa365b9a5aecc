import { ColumnChart } from '@/shared/components/ColumnChart';
import { Section } from '@/shared/components/Section';
import { useCopy } from '@/shared/copy';
import { dateOf } from '@/shared/utils/days';
import { dotted } from '@/shared/utils/dotted';
import { repsByDay } from '../utils/attemptFacts';

export function AttemptChart({ attempt, tint }) {
  const { t, date } = useCopy();
  if (attempt.sessions.length === 0) return null;
  const days = repsByDay(attempt).map(({ day, reps }) => ({
    name: date(dateOf(day), 'shortDay'),
    day,
    reps,
  }));
  const columns = days.map(({ name, day, reps }) => ({
    value: reps,
    name: date(dateOf(day), 'tinyDay'),
    spoken: `${name}: ${reps}`,
  }));
  const span = days.length > 1 ? `${days[0].name} – ${days.at(-1).name}` : days[0].name;
  const most = t('challenge.bestDay', { reps: Math.max(...days.map(({ reps }) => reps)) });
  return (
    <Section title={t('challenge.byDay')}>
      <ColumnChart opensOnLast columns={columns} tint={tint} caption={dotted(span, most)} />
    </Section>
  );
}
