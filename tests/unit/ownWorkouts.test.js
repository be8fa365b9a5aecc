import { KEY } from '@/storage/keyRegistry';
import { phoneScreens } from '../support/phoneScreens';
import { MINUTE } from '../support/runs';

const open = phoneScreens();

test('the quick form opens on numbers, shows the total, and starts without saving', async () => {
  const phone = await open();
  await phone.press('tab-timer');
  expect(phone.shows('=Total: 5:45')).toBe(true);
  await phone.type('timer-work', '1:30');
  await phone.press('=Work in seconds (5–600): one more', '=Rounds (1–99): one less');
  expect(phone.shows('=Total: 12:35')).toBe(true);
  await phone.press('=Start without saving');
  await phone.relaunch(MINUTE);
  await phone.wait(12 * MINUTE);
  expect([phone.storedSessions(), phone.disk.entries.has(KEY.templates)]).toMatchObject([
    [{ name: 'Timer', activeSec: 755 }],
    false,
  ]);
});

test('the pull-up’s entry points beginners to the negative pull-up', async () => {
  const phone = await open();
  await phone.press('tab-train', 'workout-full-body', '=Pull-up', '=Negative pull-up');
  expect(phone.shows('=Figure showing: Negative pull-up')).toBe(true);
});
