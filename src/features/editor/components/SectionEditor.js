import { useEffect, useEffectEvent } from 'react';
import { traitsOf } from '@/features/engine';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { useCopy } from '@/shared/copy';
import { useFormOver } from '../hooks/useForm';
import { fieldsOf, sectionOfDraft } from '../utils/draft';
import { FIELD_RANGES } from '../utils/fields';
import { FormField } from './FormField';
import { StepList } from './StepList';

const TEST_IDS = {
  rounds: 'editor-rounds',
  intervals: 'editor-intervals',
  minutes: 'editor-minutes',
  cap: 'editor-cap',
};

/** The open section of a draft. Each change of `checks` has it show what is wrong with its fields. */
export function SectionEditor({ section, index, checks, onChange }) {
  const { t } = useCopy();
  const { texts, untilMissed, steps } = section;
  const fields = fieldsOf(section, index);
  const form = useFormOver(texts, (field, text) => onChange({ texts: { ...texts, [field]: text } }));
  const showProblems = useEffectEvent(() => form.read(fields));

  useEffect(() => {
    if (checks > 0) showProblems();
  }, [checks]);

  function switchUntilMissed(isOn) {
    const { start, max } = FIELD_RANGES.intervals;
    const [from, to] = (isOn ? [start, max] : [max, start]).map(String);
    onChange({
      untilMissed: isOn || undefined,
      texts: texts.intervals === from ? { ...texts, intervals: to } : texts,
    });
  }

  return (
    <>
      {fields.map((field) => (
        <FormField
          key={field}
          testID={TEST_IDS[field]}
          form={form}
          field={field}
          {...(field === 'cap' && { keypad: 'clock' })}
        />
      ))}
      {traitsOf(section).allowsUntilMissed && (
        <SwitchRow
          title={t('editor.untilMissed')}
          value={Boolean(untilMissed)}
          onChange={switchUntilMissed}
        />
      )}
      <StepList section={section} running={sectionOfDraft(section, index) ?? { steps }} onChange={onChange} />
    </>
  );
}
