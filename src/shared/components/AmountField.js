import { useCopy } from '../copy';
import { announce } from '../services/announce';
import { clamp } from '../utils/arithmetic';
import { readAmount } from '../utils/typedInput';
import { Field } from './Field';
import { RoundButton } from './RoundButton';

/** A field between − and +, for what `readAmount` reads. It steps by `range.step`, or by one. */
export function AmountField({ range, onStep, ...fieldProps }) {
  const { t } = useCopy();
  const { label, value: text, onChangeText } = fieldProps;
  const { min, max, step = 1 } = range;
  const { value } = readAmount(text, { ...range, min: -Infinity, max: Infinity });

  function move(direction) {
    const next = value === undefined ? min : clamp(value + direction * step, range);
    if (onStep) onStep(next);
    else onChangeText(String(next));
    announce(`${label}: ${next}`);
  }

  return (
    <Field
      keypad={range.unit === 'seconds' ? 'clock' : 'whole'}
      selectTextOnFocus
      before={
        <RoundButton
          repeats
          icon="minus"
          label={t('actions.less', { what: label })}
          disabled={value <= min}
          onPress={() => move(-1)}
        />
      }
      after={
        <RoundButton
          repeats
          icon="plus"
          label={t('actions.more', { what: label })}
          disabled={value >= max}
          onPress={() => move(1)}
        />
      }
      {...fieldProps}
    />
  );
}
