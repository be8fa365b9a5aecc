import { MovementField } from '@/features/guide/components/MovementField';
import { AmountField } from '@/shared/components/AmountField';
import { Field } from '@/shared/components/Field';
import { useCopy } from '@/shared/copy';
import { FIELD_RANGES } from '../utils/fields';

/** One field of a `useForm`. */
export function FormField({ form, field, ...fieldProps }) {
  const { t } = useCopy();
  const props = {
    label: t(`timer.${field}`, fieldProps.range ?? FIELD_RANGES[field]),
    value: form.texts[field],
    problem: form.problems[field],
    reveals: field === form.firstWrong,
    onChangeText: (text) => form.type(field, text),
    ...fieldProps,
  };
  if (field === 'movement') return <MovementField {...props} label={t('editor.movement')} />;
  return field in FIELD_RANGES ? (
    <AmountField range={FIELD_RANGES[field]} {...props} />
  ) : (
    <Field {...props} />
  );
}
