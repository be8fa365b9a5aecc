import { Platform } from 'react-native';
import { lengthMsOf } from '../support/doubles/playlistDouble';
import { launchPhone } from '../support/phone';
import { MINUTE, timerPlan } from '../support/runs';

test('every card and cue shows its title while previews are hidden', async () => {
  const phone = await launchPhone();
  await phone.start(timerPlan(20, 10, 2));
  await phone.lock();
  phone.kill();
  await phone.wait(MINUTE);
  const { delivered } = phone.notifications;
  expect(delivered.at(-1).title).toBe('Workout complete');
  expect(delivered.filter(({ showsTitle }) => !showsTitle)).toEqual([]);
});

if (Platform.OS === 'ios') {
  test('a card lights the screen only when it vibrates', async () => {
    const phone = await launchPhone();
    await phone.start('starter');
    await phone.lock();
    for (const title of ['Done', 'Pause']) await phone.pressLocked(title);
    expect(phone.notifications.delivered.map((card) => [card.vibrates, card.interruptionLevel])).toEqual([
      [false, 'passive'],
      [true, 'timeSensitive'],
      [false, 'passive'],
    ]);
  });

  test('the silent sound of a card lasts 50 ms, since other audio is lowered while it plays', () => {
    expect(lengthMsOf('assets/sounds/silent.wav')).toBe(50);
  });
}
