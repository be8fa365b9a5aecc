import { useState } from 'react';
import { useCopy } from '../copy';
import { useDialog } from '../hooks/useDialog';
import { announce } from '../services/announce';
import { color } from '../theme';
import { clockDuration, PLAIN_SECONDS_BELOW } from '../utils/durations';
import { readAmount } from '../utils/typedInput';
import { AmountField } from './AmountField';
import { ConfirmDialog } from './ConfirmDialog';
import { ThemedText } from './ThemedText';

/**
 * Asks for reps or seconds within `range`, by steppers or the keyboard. It opens on `amount`.
 * While there is a `refusal`, that is shown and nothing is confirmed.
 */
export function AmountDialog({
  amount,
  range,
  label,
  fieldID,
  refusal,
  autoFocus,
  onConfirm,
  children,
  ...question
}) {
  const { t } = useCopy();
  const dialog = useDialog();
  const isLong = range.unit === 'seconds' && amount >= PLAIN_SECONDS_BELOW;
  const [entry, setEntry] = useState({ text: isLong ? clockDuration(amount) : String(amount) });

  function submit() {
    const { value, problem } = readAmount(entry.text, range);
    if (problem) return setEntry({ ...entry, problem });
    if (refusal) return announce(refusal);
    dialog.close();
    return onConfirm(value);
  }

  return (
    <ConfirmDialog atTop={autoFocus} staysOpen fill={color.text} onConfirm={submit} {...question}>
      {refusal && (
        <ThemedText preset="detail" tint={color.danger}>
          {refusal}
        </ThemedText>
      )}
      <AmountField
        testID={fieldID}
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
