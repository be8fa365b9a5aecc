import { MAX_AMRAP_ROUNDS } from '@/features/engine';
import { repsPerRound } from '@/features/programme/utils/workoutFacts';
import { correctSession } from '@/features/progress/services/correctSession';
import {
  amrapKeyOf,
  compareScores,
  completesAmrap,
  scoreGapInWords,
} from '@/features/progress/utils/amrapAttempts';
import { isCompleted } from '@/features/progress/utils/week';
import { SplitsChart } from '@/features/sessions/components/SplitsChart';
import { isAllRead, useSessions } from '@/features/sessions/services/sessionStore';
import { scoreInWords, withAmrapScore } from '@/features/sessions/utils/amrapScore';
import { Section } from '@/shared/components/Section';
import { SettingField } from '@/shared/components/SettingField';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';

const keyOf = (session) => amrapKeyOf(session, session.activeSec);

function againstBest(t, session, sessions) {
  if (session.rounds === 0) return t(session.workoutId ? 'results.needsARound' : 'results.noRound');
  const others = sessions.filter(
    (other) => other.id !== session.id && completesAmrap(other) && keyOf(other) === keyOf(session),
  );
  if (others.length === 0) return t('results.firstResult');
  const best = others.reduce((a, b) => (compareScores(b, a) > 0 ? b : a));
  const key = ['underRecord', 'tiedRecord', 'overRecord'][Math.sign(compareScores(session, best)) + 1];
  return t(`results.${key}`, { best: scoreInWords(t, best), gap: scoreGapInWords(t, session, best) });
}

/** An AMRAP's score, to be corrected, and its splits. */
export function AmrapScore({ session }) {
  const { t } = useCopy();
  const history = useSessions();
  const correct = (score) => correctSession(withAmrapScore(session, { ...session, ...score }));
  // All of a round's reps are the whole round, unless a timed step is still to do.
  const mostPartReps = repsPerRound(session) - Number(session.movements.at(-1).reps !== null);
  return (
    <>
      <Section title={t('results.score')}>
        <SettingField
          label={t('results.rounds')}
          value={session.rounds}
          range={{ min: 0, max: MAX_AMRAP_ROUNDS }}
          onSave={(rounds) => correct({ rounds })}
        />
        <SettingField
          label={t('results.partRound')}
          value={session.extraReps}
          range={{ min: 0, max: mostPartReps }}
          onSave={(extraReps) => correct({ extraReps })}
        />
        {isCompleted(session) && isAllRead(history) && (
          <ThemedText>{againstBest(t, session, history.sessions)}</ThemedText>
        )}
      </Section>
      <SplitsChart session={session} />
    </>
  );
}
