import { useState } from 'react';
import { MAX_AMRAP_ROUNDS } from '@/features/engine';
import { repsPerRound } from '@/features/programme/utils/workoutFacts';
import { useCorrection } from '@/features/progress/hooks/useCorrection';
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
import { AmountField } from '@/shared/components/AmountField';
import { Section } from '@/shared/components/Section';
import { SettingField } from '@/shared/components/SettingField';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { readAmount } from '@/shared/utils/typedInput';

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

const ROUNDS = { min: 0, max: MAX_AMRAP_ROUNDS };

/** Each keystroke corrects the splits as they stood before the typing, since the 1 of a 12 would drop all but one. */
function RoundsField({ session }) {
  const { t } = useCopy();
  const save = useCorrection();
  const [draft, setDraft] = useState(null);
  const correct = (rounds, from) =>
    save(withAmrapScore({ ...session, ...from }, { ...session, rounds }), { onKept: () => setDraft(null) });

  function type(text) {
    const from = draft?.from ?? { rounds: session.rounds, splitsMs: session.splitsMs };
    const { value = from.rounds, problem } = readAmount(text, ROUNDS);
    setDraft({ text, from, problem: text === '' ? undefined : problem });
    correct(value, from);
  }

  function step(rounds) {
    setDraft(null);
    correct(rounds);
  }

  return (
    <AmountField
      label={t('results.rounds')}
      range={ROUNDS}
      value={draft?.text ?? String(session.rounds)}
      problem={draft?.problem}
      onChangeText={type}
      onStep={step}
      onBlur={() => draft?.problem || setDraft(null)}
    />
  );
}

/** An AMRAP's score, to be corrected, and its splits. */
export function AmrapScore({ session }) {
  const { t } = useCopy();
  const save = useCorrection();
  const history = useSessions();
  // All of a round's reps are the whole round, unless a timed step is still to do.
  const mostPartReps = repsPerRound(session) - Number(session.movements.at(-1).reps !== null);
  return (
    <>
      <Section title={t('results.score')}>
        <RoundsField session={session} />
        <SettingField
          label={t('results.partRound')}
          value={session.extraReps}
          range={{ min: 0, max: mostPartReps }}
          onSave={(extraReps) => save(withAmrapScore(session, { ...session, extraReps }))}
        />
        {isCompleted(session) && isAllRead(history) && (
          <ThemedText>{againstBest(t, session, history.sessions)}</ThemedText>
        )}
      </Section>
      <SplitsChart session={session} />
    </>
  );
}
