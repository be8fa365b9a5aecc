import * as clockFace from '@/features/player/utils/clockFace';
import { phoneScreens } from '../support/phoneScreens';

const open = phoneScreens();

// React reports each caught error.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

test('a crash in the player is logged, and the run can be saved as unfinished', async () => {
  const clockText = jest.fn(clockFace.clockText);
  const phone = await open({ replacing: { '../utils/clockFace': { ...clockFace, clockText } } });
  await phone.start('starter');
  await phone.press('set-done');
  clockText.mockImplementation(() => {
    throw new Error('No digits');
  });
  await phone.press('=Try again');
  expect(phone.problems()).toMatchObject([{ source: 'crash', detail: 'No digits' }]);
  await phone.press('=Save as unfinished and go Home');
  expect(phone.shows('home-ring')).toBe(true);
  expect(phone.storedSessions()).toMatchObject([{ status: 'abandoned', totalReps: 10 }]);
});

test('a failed start-up gets the same screen', async () => {
  const phone = await open({ locales: null });
  expect([phone.shows('=Something went wrong'), phone.shows('=Try again')]).toEqual([true, true]);
});
