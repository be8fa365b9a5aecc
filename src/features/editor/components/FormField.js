import { AmountField } from '@/shared/components/AmountField';
import { Field } from '@/shared/components/Field';
import { useCopy } from '@/shared/copy';
import { FIELD_RANGES } from '../utils/fields';

/** One field of a `useForm`. */
export function FormField({ form, field, ...fieldProps }) {
  const { t } = useCopy();
  const props = {
    label: t(`timer.${field}`, FIELD_RANGES[field]),
    value: form.texts[field],
    problem: form.problems[field],
    onChangeText: (text) => form.type(field, text),
    ...fieldProps,
  };
  return field in FIELD_RANGES ? (
    <AmountField range={FIELD_RANGES[field]} {...props} />
  ) : (
    <Field {...props} />
  );
}
