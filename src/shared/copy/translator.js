import { format } from 'date-fns/format';
import { de as germanDates } from 'date-fns/locale/de';
import { enGB as englishDates } from 'date-fns/locale/en-GB';
import { tr as turkishDates } from 'date-fns/locale/tr';
import { I18n } from 'i18n-js';
import { amountPatternOf } from './amountPattern';
import { de } from './de';
import { en } from './en';
import { tr } from './tr';

const SOURCES = {
  de: () => ({ messages: de, dates: germanDates }),
  en: () => ({ messages: en, dates: englishDates }),
  tr: () => ({ messages: tr, dates: turkishDates }),
};

export const LANGUAGES = Object.keys(SOURCES);

/** Everything that turns data into words in one language. */
export function createTranslator(language) {
  const { messages, dates } = SOURCES[language]();
  // The constructor would deep-copy the messages at every launch.
  const i18n = Object.assign(new I18n({}, { locale: language, enableFallback: true }), {
    translations: { en, [language]: messages },
  });
  const t = (key, values) => i18n.t(key, values);
  const separators = { delimiter: t('formats.thousands'), separator: t('formats.decimal') };
  return {
    language,
    t,
    amountPattern: amountPatternOf(messages.units),
    // textTransform ignores the in-app language and would break Turkish i.
    upper: (text) => text.toLocaleUpperCase(language),
    number: (value) => i18n.numberToDelimited(Number(value.toFixed(2)), separators),
    /** `style` names a pattern under `formats`. */
    date: (value, style) => format(value, t(`formats.${style}`), { locale: dates }),
  };
}
