import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';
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
    const wav = readFileSync('assets/sounds/silent.wav');
    const [bytesPerSecond, dataBytes] = [wav.readUInt32LE(28), wav.readUInt32LE(40)];
    expect(dataBytes / bytesPerSecond).toBeCloseTo(0.05, 3);
  });
}
