// Android's service keeps the app's code running when its Activity is swiped away, and a new one mounts it again.
import { phoneScreens } from '../support/phoneScreens';
import { SECOND } from '../support/runs';

const open = phoneScreens();

async function inThePlayer() {
  const phone = await open();
  await phone.start('tabata');
  await phone.wait(SECOND);
  return phone;
}

test('the player keeps the screen awake in a new Activity too, until the run ends', async () => {
  const phone = await inThePlayer();
  await phone.reopenFromRecents();
  expect(phone.out.awake).toBe(1);
  await phone.tap('end');
  expect(phone.out.awake).toBe(0);
});

test('a new Activity follows nothing twice', async () => {
  const phone = await inThePlayer();
  const listeners = phone.appStateListeners();
  await phone.reopenFromRecents();
  expect(phone.appStateListeners()).toBe(listeners);
});
