import { getLocales } from 'expo-localization';

/** Language codes, the most wanted first. */
export const phoneLanguages = () => getLocales().map((locale) => locale.languageCode);
