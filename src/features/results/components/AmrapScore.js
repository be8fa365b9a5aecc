import { repsPerRound } from '@/features/programme/utils/workoutFacts';
import { completesAmrap } from '@/features/progress/utils/amrapAttempts';
import { sessionsOf } from '@/features/progress/utils/attempts';
import { SplitsChart } from '@/features/sessions/components/SplitsChart';
import { updateSession, useSessions } from '@/features/sessions/services/sessionStore';
import { withAmrapScore } from '@/features/sessions/utils/amrapScore';
import { CountControl } from '@/shared/components/CountControl';
import { Section } from '@/shared/components/Section';
import { Words } from '@/shared/components/Words';
import { useCopy } from '@/shared/copy';

const MAX_ROUNDS = 99;

function againstRecord(t, session, others) {
  if (session.rounds === 0) return t('results.needsARound');
  if (others.length === 0) return t('results.firstResult');
  const record = Math.max(...others.map(({ rounds }) => rounds));
  const difference = session.rounds - record;
  const key = ['underRecord', 'tiedRecord', 'overRecord'][Math.sign(difference) + 1];
  return t(`results.${key}`, { record, gap: t('units.rounds', { count: Math.abs(difference) }) });
}

/** An AMRAP's score, to be corrected, and its splits. */
export function AmrapScore({ session, workout }) {
  const { t } = useCopy();
  const sessions = useSessions((state) => state.sessions);
  const others = sessionsOf(sessions, workout).filter(
    (other) => other.id !== session.id && completesAmrap(other),
  );
  const correct = (score) => updateSession(withAmrapScore(session, { ...session, ...score }));
  return (
    <>
      <Section title={t('results.score')}>
        <Words>{againstRecord(t, session, others)}</Words>
        <CountControl
          label={t('stats.rounds')}
          value={session.rounds}
          min={0}
          max={MAX_ROUNDS}
          onChange={(rounds) => correct({ rounds })}
        />
        <CountControl
          label={t('results.partRound')}
          value={session.extraReps}
          min={0}
          max={repsPerRound(session) - 1}
          onChange={(extraReps) => correct({ extraReps })}
        />
      </Section>
      <SplitsChart session={session} />
    </>
  );
}
