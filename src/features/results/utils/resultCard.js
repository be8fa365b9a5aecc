import { daysStat } from '@/features/challenges/utils/attemptFacts';
import { CUMULATIVE_CHALLENGES } from '@/features/programme/constants/workouts';
import { nameOf } from '@/features/programme/utils/wording';
import { accentOf, workoutIdOf } from '@/features/programme/utils/workoutFacts';
import { attemptsAt } from '@/features/progress/utils/attempts';
import { describeRecord } from '@/features/progress/utils/recordWording';
import { isCompleted } from '@/features/progress/utils/week';
import { sessionStats } from '@/features/sessions/utils/sessionStats';
import { variantInWords } from '@/features/sessions/utils/weights';
import { dateOf } from '@/shared/utils/days';
import { dotted } from '@/shared/utils/dotted';
import { clockDuration } from '@/shared/utils/durations';

const MAX_RECORD_LINES = 4;

function challengeStats(t, session, sessions, challenges) {
  const workout = challenges.find(({ id }) => id === workoutIdOf(session));
  const attempt =
    workout && attemptsAt(workout, sessions).find(({ completion }) => completion?.id === session.id);
  if (!attempt) return null;
  const { days, activeSec } = attempt.completion;
  return [
    { value: `${attempt.reps}/${workout.target}`, label: t('challenge.completed') },
    days ? daysStat(t, days) : { value: clockDuration(activeSec), label: t('stats.duration') },
  ];
}

/** What the shared image says. A session that finished a challenge stands for its whole attempt. */
export function resultCard({ t, date }, { session, sessions, records, challenges = CUMULATIVE_CHALLENGES }) {
  const lines = records
    .map((held) => describeRecord(t, held))
    .map(({ title, detail, value }) => `${dotted(title, detail)}: ${value}`);
  const named = lines.length > MAX_RECORD_LINES ? MAX_RECORD_LINES - 1 : lines.length;
  return {
    title: nameOf(t, session),
    day: dotted(
      date(dateOf(session.day), 'longDay'),
      variantInWords(t, session),
      !isCompleted(session) && t('session.unfinished'),
    ),
    tint: accentOf(session),
    stats: challengeStats(t, session, sessions, challenges) ?? sessionStats(t, session),
    recordsTitle: records.length > 0 ? t('results.newRecords', { count: records.length }) : '',
    recordLines: [
      ...lines.slice(0, named),
      ...(named < lines.length ? [t('results.moreRecords', { count: lines.length - named })] : []),
    ],
  };
}
