import { nameOf } from '@/features/programme/utils/wording';
import { accentOf } from '@/features/programme/utils/workoutFacts';
import { Disc } from '@/shared/components/Disc';
import { ListRow } from '@/shared/components/ListRow';
import { Tag } from '@/shared/components/Tag';
import { useCopy } from '@/shared/copy';
import { accent } from '@/shared/theme';
import { dateOf } from '@/shared/utils/days';
import { dotted } from '@/shared/utils/dotted';
import { clockDuration } from '@/shared/utils/durations';
import { sectionName, sectionScoreInWords } from '../utils/sectionResult';
import { sectionsOf } from '../utils/sections';
import { variantInWords } from '../utils/weights';

export function UnfinishedTag({ session }) {
  const { t } = useCopy();
  return session.status === 'abandoned' && <Tag title={t('session.unfinished')} tint={accent.amber} />;
}

export const startInWords = ({ t, date }, { startedAt, enteredAt }) =>
  enteredAt ? t('session.entered') : t('session.at', { time: date(Date.parse(startedAt), 'time') });

export function resultOf(t, session) {
  const sections = sectionsOf(session);
  const reps = session.totalReps > 0 && t('units.reps', { count: session.totalReps });
  if (sections.length === 1) return sectionScoreInWords(t, sections[0]) || reps;
  return dotted(
    ...sections.map(
      (section) =>
        `${sectionName(t, section)} ${sectionScoreInWords(t, section) || clockDuration(section.activeSec)}`,
    ),
    reps,
  );
}

/** `titledByDay` is for lists of one workout. `dated` adds the day to the details. */
export function SessionRow({ session, titledByDay, dated, ...rowProps }) {
  const { t, date } = useCopy();
  const day = (titledByDay || dated) && date(dateOf(session.day), 'shortDay');
  return (
    <ListRow
      leading={<Disc fill={accentOf(session)} size={10} />}
      title={titledByDay ? day : nameOf(t, session)}
      detail={dotted(
        dated && day,
        startInWords({ t, date }, session),
        session.logged
          ? t('session.loggedSets', { count: session.sets.length })
          : t('session.took', { time: clockDuration(session.activeSec) }),
        resultOf(t, session),
        variantInWords(t, session),
        session.rating && t(`ratings.${session.rating}`),
      )}
      below={<UnfinishedTag session={session} />}
      {...rowProps}
    />
  );
}
