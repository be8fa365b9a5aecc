import { useState } from 'react';
import { Field } from './Field';

/** A field that saves when it is left. What `read` refuses stays as typed, with its message. */
export function SettingField({ shownValue, read, onSave, ...fieldProps }) {
  const [draft, setDraft] = useState(null);

  function save() {
    if (!draft) return;
    const { value, problem } = read(draft.text);
    setDraft(problem ? { ...draft, problem } : null);
    if (!problem) onSave(value);
  }

  return (
    <Field
      value={draft?.text ?? shownValue}
      problem={draft?.problem}
      onChangeText={(text) => setDraft({ text })}
      onBlur={save}
      {...fieldProps}
    />
  );
}
