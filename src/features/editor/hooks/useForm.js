import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import { readForm } from '../utils/fields';

/** A form's `texts` as typed, and the `problems` of its last `read`. */
export function useForm(openingTexts) {
  const [opening] = useState(openingTexts);
  const [texts, setTexts] = useState(opening);
  const [problems, setProblems] = useState({});
  return {
    texts,
    problems,
    isChanged: !shallow(texts, opening),
    type(field, text) {
      setTexts((typed) => ({ ...typed, [field]: text }));
      setProblems((shown) => ({ ...shown, [field]: undefined }));
    },
    /** The values of `fields`, or undefined with the problems shown. */
    read(fields, takenNames) {
      const form = readForm(fields, texts, takenNames);
      setProblems(form.problems ?? {});
      return form.values;
    },
  };
}
