// A phone does not blur a field when a button is tapped.
import { Platform } from 'react-native';
import { KEY } from '@/storage/keyRegistry';
import { phoneScreens } from '../support/phoneScreens';
import { SECOND } from '../support/runs';

const open = phoneScreens();

const WEIGHT = '=Kettlebell weight in kg (4–48)';

test('a weight and a reminder time are saved however their field is left', async () => {
  const phone = await open();
  await phone.press('tab-you', '=Reminders');
  await phone.type('=Time (24-hour)', '7:30');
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
