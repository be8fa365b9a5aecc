import { readdirSync, readFileSync } from 'node:fs';
import { LANGUAGES } from '@/shared/copy';
import { de } from '@/shared/copy/de';
import { en } from '@/shared/copy/en';
import { createTranslator } from '@/shared/copy/translator';
import { launchPhone } from '../support/phone';
import { NOON } from '../support/runs';

const flatten = (messages, prefix = '') =>
  Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

// A singular may spell its count out.
const placeholders = ([key, text]) => [
  key,
  (text.match(/%{\w+}/g) ?? []).filter((name) => !key.endsWith('.one') || name !== '%{count}').sort(),
];

const messagesOf = (language) => require(`@/shared/copy/${language}`)[language];

test('a string that a language lacks falls back to English', () => {
  const { done } = de.player;
  de.player.done = undefined;
  expect(createTranslator('de').t('player.done')).toBe('Done');
  de.player.done = done;
});

test.each(LANGUAGES.filter((language) => language !== 'en'))(
  '%s has the keys and placeholders of English',
  (language) => {
    const messages = messagesOf(language);
    expect(flatten(messages).map(placeholders)).toEqual(flatten(en).map(placeholders));
  },
);

test('every key that the code spells out exists', () => {
  const keys = flatten(en).flatMap(([key]) => [key, key.replace(/\.(one|other)$/, '')]);
  const areas = Object.keys(en).join('|');
  const sources = ['app', 'src'].flatMap((folder) =>
    readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`),
  );
  const used = sources
    .filter((file) => file.endsWith('.js'))
    .flatMap((file) =>
      [...readFileSync(file, 'utf8').matchAll(new RegExp(`'((?:${areas})\\.[\\w.]+)'`, 'g'))].map(
        (match) => match[1],
      ),
    );
  expect(used.length).toBeGreaterThan(200);
  expect(used.filter((key) => !keys.includes(key))).toEqual([]);
});

test.each([
  ['en', ['Wednesday 6 January 2027', '1,234.5', '1 round', '2 rounds', 'MINI']],
  ['de', ['Mittwoch, 6. Januar 2027', '1.234,5', '1 Runde', '2 Runden', 'MINI']],
  ['tr', ['6 Ocak 2027 Çarşamba', '1.234,5', '1 tur', '2 tur', 'MİNİ']],
])('%s has its own dates, numbers, plurals and capitals', (language, expected) => {
  const { t, date, number, upper } = createTranslator(language);
  const rounds = (count) => t('units.rounds', { count });
  expect([date(NOON, 'longDay'), number(1234.5), rounds(1), rounds(2), upper('mini')]).toEqual(expected);
});

test('"system" follows the phone, also when that changes, and falls back to English', async () => {
  const phone = await launchPhone({ locales: ['fr', 'de'] });
  const language = () => phone.use('shared/copy').useCopy.getState().language;
  expect(language()).toBe('de');
  phone.locales = ['ja'];
  await phone.lockFor(1000);
  expect(language()).toBe('en');
  await phone.changeProfile({ language: 'tr' });
  expect(language()).toBe('tr');
});
