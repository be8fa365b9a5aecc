// A phone does not blur a field when a button is tapped.
// @android
import { Platform } from 'react-native';
import { KEY } from '@/storage/keyRegistry';
import { phoneScreens } from '../support/phoneScreens';
import { SECOND } from '../support/runs';

const open = phoneScreens();

const WEIGHT = '=Kettlebell weight in kg (4–48)';
const TIME = '=Time of day';

test('a weight and a reminder time are saved however their field is left', async () => {
  const phone = await open();
  await phone.press('tab-you', '=Reminders');
  await phone.type(TIME, '7:30');
  await phone.press('=Back');
  await phone.type(WEIGHT, '44 lb');
  await phone.relaunch();
  expect([JSON.parse(phone.disk.entries.get(KEY.reminder)).time, phone.profile().kbWeightKg]).toEqual([
    '07:30',
    20,
  ]);
});

test('a refused weight leaves the old one, not the part of it that was a number, and says why', async () => {
  const phone = await open();
  await phone.press('tab-you');
  await phone.type(WEIGHT, '200');
  await phone.wait(2 * SECOND);
  expect([phone.profile().kbWeightKg, phone.shows('=Must be between 4 and 48.')]).toEqual([12, true]);
});

test('confirming a typed count logs the set', async () => {
  const phone = await open();
  await phone.start('pullups-500');
  await phone.press('=Enter count');
  await phone.type('=Reps (1–200)', '30');
  await phone.press('confirm', 'finish-today');
  expect(phone.storedSessions()).toMatchObject([{ totalReps: 30 }]);
});

test('a field for seconds opens on digits, with a colon on the keypad or beside the field', async () => {
  const phone = await open();
  await phone.press('tab-timer');
  await phone.fire('timer-work', 'focus');
  await phone.type('timer-work', '1');
  if (phone.shows('=Colon')) await phone.press('=Colon');
  expect(phone.find('timer-work').props).toMatchObject(
    Platform.select({
      ios: { keyboardType: 'numbers-and-punctuation', value: '1' },
      android: { inputMode: 'numeric', value: '1:' },
    }),
  );
});

test.each([
  ['cleared at once', ['']],
  ['deleted key by key', ['23:3', '23:', '23', '2', '']],
])('a refused time leaves the last one that was typed in full and then %s', async (_, deleting) => {
  const phone = await open();
  await phone.press('tab-you', '=Reminders');
  await phone.type(TIME, '23:30');
  for (const text of deleting) await phone.fire(TIME, 'changeText', text);
  await phone.type(TIME, '7:3');
  await phone.wait(2 * SECOND);
  expect(JSON.parse(phone.disk.entries.get(KEY.reminder)).time).toBe('23:30');
  expect(phone.shows('=23:30 still applies.')).toBe(true);
});

test('a pause in the middle of a refused weight does not keep the part before it', async () => {
  const phone = await open();
  await phone.press('tab-you');
  await phone.type(WEIGHT, '20');
  await phone.wait(5 * SECOND);
  await phone.fire(WEIGHT, 'changeText', '200');
  await phone.wait(2 * SECOND);
  expect([phone.profile().kbWeightKg, phone.shows('=12 still applies.')]).toEqual([12, true]);
});
