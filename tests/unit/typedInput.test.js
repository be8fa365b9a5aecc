import { readForm } from '@/features/editor/utils/fields';
import { BELL_KG } from '@/features/profile/constants/choices';
import { TIMER_FIELDS } from '@/features/timer/utils/quickTimer';
import { createTranslator } from '@/shared/copy/translator';
import { readAmount, readTime, readWeight } from '@/shared/utils/typedInput';

const { t } = createTranslator('en');
const outcome = ({ value, problem }) => (problem ? t(problem.key, problem.values) : value);

function timerField(field, text, taken = []) {
  const { values, problems } = readForm(
    ['name', ...TIMER_FIELDS, 'minutes'],
    { name: 'Hill', workSec: '30', restSec: '15', rounds: '6', minutes: '5', [field]: text },
    { taken },
  );
  return outcome({ value: values?.[field], problem: problems?.[field] });
}

test.each([
  ['12,5', 12.5],
  ['12.5', 12.5],
  [' 16\u00a0', 16],
  ['４８', 48],
  ['12,5,1', 'That is not a number. Write it like 12 or 12.5.'],
  ['1e1', 'That is not a number. Write it like 12 or 12.5.'],
  ['3²', 'That is not a number. Write it like 12 or 12.5.'],
  ['3,9', 'Must be between 4 and 48.'],
  ['', 'Enter a number.'],
  ...['16 kg', '16KG', '16 Kilo', '16 kilograms', '16 Kilogramm', '16 KİLO'].map((text) => [text, 16]),
  ...['35 lb', '35lbs.', '35 Pounds', '35 Pfund', '35 LİBRE'].map((text) => [text, 16]),
  ['12,3 kg', 12.3],
  ['25 lb', 11.5],
  ['106 lb', 48],
  ['8 lb', 'Must be between 4 and 48 kg.'],
  ['60 kg', 'Must be between 4 and 48 kg.'],
  ['16 stone', 'That is not a weight. Write it like 16 kg or 35 lb.'],
  ['kg', 'That is not a weight. Write it like 16 kg or 35 lb.'],
])('a weight of "%s"', (text, expected) => {
  expect(outcome(readWeight(text, BELL_KG))).toBe(expected);
});

test.each([
  ['workSec', ' 030 ', 30],
  ['workSec', '30,0', 30],
  ['workSec', '  ', 'Enter a number.'],
  ...[
    '90',
    '90 s',
    '90s',
    '1:30',
    '01 : 30',
    '1,5 min',
    '1 min 30',
    '90 Sek.',
    '90 SANİYE',
    '1 dk 30 sn',
    '1:30 min',
    '1:30 DK',
    '1:30s',
    '0:01:30',
  ].map((text) => ['workSec', text, 90]),
  ...['2 min', '2 Minuten', '2 DAKİKA', '2m', '2.00 min'].map((text) => ['workSec', text, 120]),
  ...['abc', '0x20', '1:5', '1:75', '1:75:00', '2 km', 'min'].map((text) => [
    'workSec',
    text,
    'That is not a time. Write it like 90, 90 s, 1:30 or 2 min.',
  ]),
  ['workSec', '11 min', 'Must be between 5 and 600.'],
  ['minutes', '15 min', 15],
  ['minutes', '15:00', 15],
  ['minutes', '15:20', 'Use a whole number.'],
  ['rounds', 'abc', 'That is not a number. Use digits only.'],
  ['workSec', '30,5', 'Use a whole number.'],
  ['workSec', '4', 'Must be between 5 and 600.'],
  ['workSec', '601', 'Must be between 5 and 600.'],
  ['restSec', '0', 0],
  ['restSec', '-1', 'Must be between 0 and 600.'],
  ['rounds', '1.000', 'Must be between 1 and 99.'],
  ['rounds', '100', 'Must be between 1 and 99.'],
  ['name', '  Hill 30/15 ', 'Hill 30/15'],
  ['name', '\u200b \u2060\u3164', 'Enter a name.'],
  ['name', '🏋️‍♀️', '🏋️‍♀️'],
  ['name', ' ', 'Enter a name.'],
  ['name', '💪'.repeat(30), '💪'.repeat(30)],
  ['name', 'x'.repeat(31), 'Too long. Use at most 30 characters.'],
])('a timer’s %s of "%s"', (field, text, expected) => {
  expect(timerField(field, text)).toBe(expected);
});

test.each(['10000', '10,000', '10.000', '10 000'])('a count of "%s" is ten thousand', (text) => {
  expect(readAmount(text, { min: 1, max: 100000 })).toEqual({ value: 10000 });
});

const ambiguous = (clock) => `That can be read in two ways. Write it with a colon, like ${clock}.`;

test.each([
  ...['1:30:00', '90:00', '1,5 h', '1 h 30', '1h30min', '1:30 Std.', '1 SAAT 30 dk', '1:30:00 h'].map(
    (text) => ['seconds', text, 5400],
  ),
  ['seconds', '1 h', 3600],
  ['seconds', '1 hour 30 s', 3630],
  ['seconds', '1 h 2 min 3', 3723],
  ['seconds', '3 Stunden', 10800],
  ['seconds', '1.75 min', 105],
  ['seconds', '3:00:01', 'Must be between 0 and 10800.'],
  ['seconds', '1,000 min', 'Must be between 0 and 10800.'],
  ['seconds', '2.00', ambiguous('2:00')],
  ['seconds', '1,30', ambiguous('1:30')],
  ['seconds', '1.30 min', ambiguous('1:30')],
  ['seconds', '1.30 h', ambiguous('1:30:00')],
  ['minutes', '20:00', 20],
  ['minutes', '20:00 min', 20],
  ['minutes', '20.00', 20],
  ['minutes', '1 h', 60],
  ['minutes', '1:30:00', 90],
  ['minutes', '1,30 Std', ambiguous('1:30:00')],
  ['minutes', 'long', 'That is not a time. Write it like 20, 20 min or 1 h.'],
])('%s typed as "%s"', (unit, text, expected) => {
  expect(outcome(readAmount(text, { min: 0, max: 10800, unit }))).toBe(expected);
});

test.each([
  ['Hill 30/15', ' hILL  30/15'],
  ['İnterval', 'interval'],
  ['ISINMA', 'ısınma'],
  ['INTERVAL', 'İnterval'],
  ['Hill', 'Hi\u200bll \u00ad'],
  ['Straße', 'STRASSE'],
  ['Hügel', 'hu\u0308gel'],
])('the name "%s" is taken for "%s"', (taken, typed) => {
  expect(timerField('name', typed, [taken])).toBe('Name already used');
});

test('names that differ by more than case are both allowed', () => {
  expect(timerField('name', 'Hügel', ['Hugel'])).toBe('Hügel');
});

test.each([
  ['18:30', '18:30'],
  [' 7.05', '07:05'],
  ['7,30', '07:30'],
  ['730', '07:30'],
  ['1830', '18:30'],
  ['0', '00:00'],
  ['24:00', undefined],
  ['7:5', undefined],
  ['7:60', undefined],
  ['6pm', '18:00'],
  ['6:30 PM', '18:30'],
  ['6.30 a.m.', '06:30'],
  ['12 am', '00:00'],
  ['12:15pm', '12:15'],
  ['ÖS 6:30', '18:30'],
  ['6:30 öö', '06:30'],
  ['18.30 Uhr', '18:30'],
  ['18 am', undefined],
  ['0 pm', undefined],
])('a time of "%s"', (text, expected) => {
  expect(readTime(text).value).toBe(expected);
});

test('a name that looks like a placeholder stays text', () => {
  expect(t('timer.options', { name: '%{name} $& {{x}} $1' })).toBe('Edit or delete %{name} $& {{x}} $1');
});
