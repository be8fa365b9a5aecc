import { useState } from 'react';
import { MAX_AMRAP_ROUNDS } from '@/features/engine';
import { accentOf, repsOfRound } from '@/features/programme/utils/workoutFacts';
import { useCorrection } from '@/features/progress/hooks/useCorrection';
import { useHistory } from '@/features/progress/hooks/useHistory';
import { compareScores, scoreGapInWords } from '@/features/progress/utils/amrapAttempts';
import { recordIdOf, sectionRecordOf } from '@/features/progress/utils/recordKeys';
import { isCompleted } from '@/features/progress/utils/week';
import { SplitsChart } from '@/features/sessions/components/SplitsChart';
import { isAllRead } from '@/features/sessions/services/sessionStore';
import { hasScore, scoreInWords, withAmrapScore } from '@/features/sessions/utils/amrapScore';
import { sectionsOf } from '@/features/sessions/utils/sections';
import { weightsOf } from '@/features/sessions/utils/weights';
import { AmountField } from '@/shared/components/AmountField';
import { Section } from '@/shared/components/Section';
import { SettingField } from '@/shared/components/SettingField';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { readAmount } from '@/shared/utils/typedInput';

function againstBest(t, session, section, sessions) {
  if (section.score.rounds === 0) return t(session.workoutId ? 'results.needsARound' : 'results.noRound');
  const recordId = recordIdOf(sectionRecordOf(session, section));
  const others = sessions
    .filter((other) => other.id !== session.id && isCompleted(other) && !other.enteredAt && hasScore(other))
    .flatMap((other) =>
      sectionsOf(other).filter(
        (same) => same.score?.rounds > 0 && recordIdOf(sectionRecordOf(other, same)) === recordId,
      ),
    )
    .map(({ score }) => score);
  if (others.length === 0)
    return t(weightsOf(section.sets).length > 0 ? 'results.firstAtWeight' : 'results.firstResult');
  const best = others.reduce((a, b) => (compareScores(b, a) > 0 ? b : a));
  const verdict = ['underRecord', 'tiedRecord', 'overRecord'][
    Math.sign(compareScores(section.score, best)) + 1
  ];
  return t(`results.${verdict}`, { best: scoreInWords(t, best), gap: scoreGapInWords(t, section, best) });
}

const ROUNDS = { min: 0, max: MAX_AMRAP_ROUNDS };

/** Each keystroke corrects the splits as they stood before the typing, since the 1 of a 12 would drop all but one. */
function RoundsField({ session, section: { index, score } }) {
  const { t } = useCopy();
  const save = useCorrection();
  const [draft, setDraft] = useState(null);
  const correct = (rounds, from) =>
    save(withAmrapScore(session, { rounds }, index, from), { onKept: () => setDraft(null) });

  function type(text) {
    const from = draft?.from ?? score;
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
      value={draft?.text ?? String(score.rounds)}
      problem={draft?.problem}
      reveals={false}
      onChangeText={type}
      onStep={step}
      onBlur={() => draft?.problem || setDraft(null)}
    />
  );
}

/** An AMRAP's score, to be corrected, and its splits. */
export function AmrapScore({ session, section }) {
  const { t } = useCopy();
  const save = useCorrection();
  const history = useHistory();
  // All of a round's reps are the whole round, unless a timed step is still to do.
  const mostPartReps =
    repsOfRound(section, section.score.rounds) - Number(Boolean(section.steps.at(-1)?.reps));
  return (
    <>
      <Section title={t('results.score')}>
        <RoundsField session={session} section={section} />
        {mostPartReps > 0 && (
          <SettingField
            label={t('results.partRound')}
            value={section.score.extraReps}
            range={{ min: 0, max: mostPartReps }}
            onSave={(extraReps) => save(withAmrapScore(session, { extraReps }, section.index))}
          />
        )}
        {section.steps.length > 0 && isCompleted(session) && !session.enteredAt && isAllRead(history) && (
          <ThemedText>{againstBest(t, session, section, history.sessions)}</ThemedText>
        )}
      </Section>
      <SplitsChart splitsMs={section.score.splitsMs} tint={accentOf(session)} />
    </>
  );
}
