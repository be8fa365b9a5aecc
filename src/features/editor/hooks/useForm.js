import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import { readForm } from '../utils/fields';

/** A form whose `texts` are kept elsewhere, with the `problems` of its last `read`. */
export function useFormOver(texts, setText) {
  const [{ problems = {}, firstWrong }, setRefusal] = useState({});
  return {
    texts,
    problems,
    firstWrong,
    type(field, text) {
      setText(field, text);
      setRefusal((refusal) => ({ ...refusal, problems: { ...refusal.problems, [field]: undefined } }));
    },
    /** The values of `fields`, given in the order that they are shown, or undefined with the problems shown. */
    read(fields, limits) {
      const form = readForm(fields, texts, limits);
      setRefusal(form);
      return form.values;
    },
  };
}

/** A form that keeps its own texts. */
export function useForm(openingTexts) {
  const [opening] = useState(openingTexts);
  const [texts, setTexts] = useState(opening);
  const form = useFormOver(texts, (field, text) => setTexts((typed) => ({ ...typed, [field]: text })));
  return { ...form, isChanged: !shallow(texts, opening) };
}
