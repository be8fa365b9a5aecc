import { create } from 'zustand';
import { createTranslator } from './translator';

export { LANGUAGES } from './translator';

/** The translator of the language in use: `{ language, t, upper, number, date, amountPattern }`. */
export const useCopy = create(() => createTranslator('en'));

export function setLanguage(language) {
  if (language !== useCopy.getState().language) useCopy.setState(createTranslator(language));
}
