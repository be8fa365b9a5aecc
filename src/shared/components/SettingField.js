import { useEffect, useState } from 'react';
import { useCopy } from '../copy';
import { retyped } from '../utils/settingDraft';
import { readAmount } from '../utils/typedInput';
import { AmountField } from './AmountField';
import { Field } from './Field';

// Half a value is often not one, so a message waits for the typing to stop.
const TYPING_PAUSE_MS = 1_200;

/**
 * A field that saves as it is typed, since a phone does not say when one is left. While `read` refuses the
 * text, it stays as typed and the field says which value applies. A `range` adds steppers.
 */
export function SettingField({
  value,
  format = String,
  range,
  read = (text) => readAmount(text, range),
  onSave,
  ...fieldProps
}) {
  const { t } = useCopy();
  const [draft, setDraft] = useState(null);
  const [pausedDraft, setPausedDraft] = useState(null);

  useEffect(() => {
    const timer = setTimeout(() => setPausedDraft(draft), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [draft]);

  function type(text) {
    const next = retyped(draft ?? { text: format(value), value, fallback: value }, text, read);
    setDraft(next);
    onSave(next.value);
  }

  function step(stepped) {
    setDraft(null);
    onSave(stepped);
  }

  const props = {
    value: draft?.text ?? format(value),
    problem: draft === pausedDraft ? draft?.problem : undefined,
    consequence: t('problems.stillApplies', { value: format(value) }),
    reveals: false,
    onChangeText: type,
    onBlur: () => (draft?.problem ? setPausedDraft(draft) : setDraft(null)),
    ...fieldProps,
  };
  return range ? <AmountField range={range} onStep={step} {...props} /> : <Field {...props} />;
}
