import { phoneScreens } from '../support/phoneScreens';
import { DAY, timerPlan } from '../support/runs';

const open = phoneScreens();

async function withChallenge(target) {
  const phone = await open();
  await phone.press('tab-train', 'new-challenge', '=Last day');
  for (const [field, text] of Object.entries({ name: 'Swings', movement: 'kb swings', target }))
    await phone.fire(`challenge-${field}`, 'changeText', text);
  await phone.press('challenge-save');
  return phone;
}

test('its page and Home say the reps a day until its last day, and nothing after it', async () => {
  const phone = await withChallenge('10,000');
  await phone.press('own-challenge', 'start', 'set-done', 'finish-today', 'results-done');
  expect(phone.screenText()).toContain('10/10000\nLog a set\n333 reps a day finish it by 4 Feb 2027');
  expect(phone.sessions()).toMatchObject([
    { name: 'Swings', attempt: 1, sets: [{ exerciseId: 'swing', kg: 12 }] },
  ]);
  await phone.relaunch(30 * DAY);
  expect([phone.shows('=10/10000'), /a day/.test(phone.screenText())]).toEqual([true, false]);
});

test('raising a completed one’s target asks first, and deleting it keeps its sessions', async () => {
  const phone = await withChallenge('10');
  await phone.press('own-challenge', 'log-set', 'confirm', 'results-done');
  await phone.relaunch(60 * DAY);
  await phone.start(timerPlan(5, 0, 1));
  await phone.tap('end');
  await phone.relaunch();
  await phone.press('tab-train', 'own-challenge', '=Edit');
  await phone.fire('challenge-target', 'changeText', '20');
  await phone.press('challenge-save');
  expect(phone.screenText()).toContain('no longer completed');
  await phone.press('confirm');
  await phone.relaunch();
  expect(phone.shows('=10/20')).toBe(true);
  await phone.press('tab-train', 'own-challenge', '=Delete', 'confirm');
  expect([phone.shows('own-challenge'), phone.shows('new-challenge'), phone.storedSessions().length]).toEqual(
    [false, true, 2],
  );
});
