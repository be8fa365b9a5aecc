import { useState } from 'react';
import { useCopy } from '../copy';
import { useDialog } from '../hooks/useDialog';
import { color } from '../theme';
import { clockDuration, PLAIN_SECONDS_BELOW } from '../utils/durations';
import { readAmount } from '../utils/typedInput';
import { AmountField } from './AmountField';
import { ConfirmDialog } from './ConfirmDialog';

/** Asks for reps or seconds within `range`, by steppers or the keyboard. It opens on `amount`. */
export function AmountDialog({ amount, range, label, autoFocus, onConfirm, children, ...question }) {
  const { t } = useCopy();
  const dialog = useDialog();
  const isLong = range.unit === 'seconds' && amount >= PLAIN_SECONDS_BELOW;
  const [entry, setEntry] = useState({ text: isLong ? clockDuration(amount) : String(amount) });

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
        label={label ?? t('player.entryLabel', range)}
        range={range}
        value={entry.text}
        problem={entry.problem}
        onChangeText={(text) => setEntry({ text })}
        onSubmitEditing={submit}
      />
      {children}
    </ConfirmDialog>
  );
}
