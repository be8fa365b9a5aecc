import { useState } from 'react';
import { useCopy } from '../copy';
import { useDialog } from '../hooks/useDialog';
import { color } from '../theme';
import { readAmount } from '../utils/typedInput';
import { AmountField } from './AmountField';
import { ConfirmDialog } from './ConfirmDialog';

/** Asks for a count within `range`, by steppers or the keyboard. It opens on `reps`. */
export function RepsDialog({ reps, range, autoFocus, onConfirm, ...question }) {
  const { t } = useCopy();
  const dialog = useDialog();
  const [entry, setEntry] = useState({ text: String(reps) });

  function submit() {
    const { value, problem } = readAmount(entry.text, range);
    if (problem) return setEntry({ ...entry, problem });
    dialog.close();
    return onConfirm(value);
  }

  return (
    <ConfirmDialog atTop={autoFocus} staysOpen fill={color.text} onConfirm={submit} {...question}>
      <AmountField
        autoFocus={autoFocus}
        label={t('player.entryLabel', range)}
        range={range}
        value={entry.text}
        problem={entry.problem}
        onChangeText={(text) => setEntry({ text })}
        onSubmitEditing={submit}
      />
    </ConfirmDialog>
  );
}
