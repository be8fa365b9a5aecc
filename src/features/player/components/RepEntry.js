import { useState } from 'react';
import { MAX_SET_REPS, minSetReps } from '@/features/engine';
import { Field } from '@/shared/components/Field';
import { Question } from '@/shared/components/Question';
import { useCopy } from '@/shared/copy';
import { useDialog } from '@/shared/hooks/useDialog';
import { color } from '@/shared/theme';
import { readNumber } from '@/shared/utils/typedInput';
import { usePlayer } from '../hooks/usePlayer';

/** Direct entry of a big set's count, which logs it. */
export function RepEntry() {
  const dialog = useDialog();
  const { t } = useCopy();
  const { run, act } = usePlayer();
  const [text, setText] = useState('');
  const [problem, setProblem] = useState();
  const range = { min: minSetReps(run.plan), max: MAX_SET_REPS };

  function submit() {
    const typed = readNumber(text, { ...range, whole: true });
    setProblem(typed.problem);
    if (typed.problem) return;
    act({ type: 'finishSet', reps: typed.value });
    dialog.close();
  }

  return (
    <Question
      atTop
      title={t('player.entryTitle')}
      confirmTitle={t('player.logSet')}
      fill={color.text}
      staysOpen
      onConfirm={submit}
    >
      <Field
        autoFocus
        label={t('player.entryLabel', range)}
        inputMode="numeric"
        value={text}
        problem={problem}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
    </Question>
  );
}
