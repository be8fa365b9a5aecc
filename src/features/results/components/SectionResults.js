import { Fragment } from 'react';
import { sumReps } from '@/features/engine';
import { movementName } from '@/features/programme/utils/wording';
import { accentOf } from '@/features/programme/utils/workoutFacts';
import { useCorrection } from '@/features/progress/hooks/useCorrection';
import { hasScore } from '@/features/sessions/utils/amrapScore';
import { sectionName, sectionScoreInWords } from '@/features/sessions/utils/sectionResult';
import { sectionsOf } from '@/features/sessions/utils/sections';
import { withSetCount } from '@/features/sessions/utils/setCorrections';
import { Disc } from '@/shared/components/Disc';
import { ListRow } from '@/shared/components/ListRow';
import { SettingField } from '@/shared/components/SettingField';
import { useCopy } from '@/shared/copy';
import { clockDuration } from '@/shared/utils/durations';
import { AmrapScore } from './AmrapScore';

/** The set that a cap or a miss cut off. Only the trainee knows how far they got. */
function CutSets({ session, section }) {
  const { t } = useCopy();
  const correct = useCorrection();
  return section.sets.map(
    (set, place) =>
      set.outcome === 'cut' && (
        <SettingField
          key={place}
          label={t(set.perSide ? 'results.cutBothSides' : 'results.cutReps', { name: movementName(t, set) })}
          value={set.reps}
          range={{ min: 0, max: Math.max(set.target, set.reps) }}
          onSave={(reps) => correct(withSetCount(session, section.first + place, reps))}
        />
      ),
  );
}

export const hasScoreFields = (session) =>
  hasScore(session) || session.sets.some(({ outcome }) => outcome === 'cut');

/** Each section's result, with fields for the part of it that the clock cannot know. */
export function SectionResults({ session }) {
  const { t } = useCopy();
  return sectionsOf(session).map((section) => {
    const reps = sumReps(section.sets);
    return (
      <Fragment key={section.index}>
        {(session.sections.length > 1 || section.capped) && (
          <ListRow
            accessible
            leading={
              session.sections.length > 1 && (
                <Disc number={section.index + 1} fill={accentOf(session)} size={28} />
              )
            }
            title={sectionName(t, section)}
            detail={sectionScoreInWords(t, section) || (reps > 0 && t('units.reps', { count: reps }))}
            value={clockDuration(section.activeSec)}
          />
        )}
        {section.score && <AmrapScore session={session} section={section} />}
        <CutSets session={session} section={section} />
      </Fragment>
    );
  });
}
