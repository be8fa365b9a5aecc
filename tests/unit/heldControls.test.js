import { phoneScreens } from '../support/phoneScreens';
import { MINUTE, SECOND } from '../support/runs';

const open = phoneScreens();

async function expectHeldForASecond(phone, ...targets) {
  await phone.wait(SECOND - 1);
  for (const target of targets) expect(phone.find(target)).toBeDisabled();
  await phone.wait(1);
  for (const target of targets) expect(phone.find(target)).toBeEnabled();
}

test('a dialog’s button that deletes for good is held for a second, and its Cancel is not', async () => {
  const phone = await open();
  await phone.press('tab-timer');
  await phone.type('timer-name', 'A');
  await phone.press('timer-save', 'timer-tabata');
  await phone.lockFor(4 * MINUTE);
  await phone.press('results-done');
  for (const [button, ...way] of [
    ['confirm', 'tab-history', 'history-row', '=Delete session'],
    ['confirm', 'tab-timer', '=Edit or delete A', '=Delete'],
    ['confirm', 'tab-you', '=Reset app data', 'confirm'],
    ['=Discard', 'tab-timer', 'timer-tabata', 'end'],
  ]) {
    await phone.press(...way);
    expect(phone.find('cancel')).toBeEnabled();
    await expectHeldForASecond(phone, button);
    await phone.press('cancel');
  }
});

test('all of Results is held for a second when the clock brings it, and not when a tap does', async () => {
  const phone = await open();
  await phone.start('tabata');
  await phone.wait(235 * SECOND);
  await expectHeldForASecond(phone, 'results-done', '=Share');
  await phone.press('results-done', 'tab-train', 'workout-pullups-500', 'start', 'set-done', 'finish-today');
  expect(phone.find('results-done')).toBeEnabled();
});
