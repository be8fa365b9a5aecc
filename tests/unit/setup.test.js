import { Platform } from 'react-native';
import { phoneScreens } from '../support/phoneScreens';

const open = phoneScreens();
const openSetup = () => open({ storage: {} });

const WEIGHT = '=Kettlebell weight in kg (4–48)';

test('Skip keeps the answers that were given', async () => {
  const phone = await openSetup();
  await phone.press('=Strength', '=Next', '=Beginner', 'onboarding-skip');
  expect(phone.profile()).toMatchObject({
    onboarded: true,
    goal: 'strength',
    level: 'beginner',
    weeklyGoal: 3,
    kbWeightKg: 12,
  });
});

test.each([
  ['35 lb', 16],
  ['200', 12],
])('Skip after a weight of "%s" gives %d kg', async (text, kbWeightKg) => {
  const phone = await openSetup();
  await phone.press('=Next', '=Next');
  await phone.type(WEIGHT, text);
  await phone.press('onboarding-skip');
  expect(phone.profile()).toMatchObject({ onboarded: true, kbWeightKg });
});

test('the weight step opens the weight guide, and comes back with its answers', async () => {
  const phone = await openSetup();
  await phone.press('=Next', '=Advanced', '=Next', '=Which weight?');
  expect(phone.screenText()).toContain('24–32 kg');
  await (Platform.OS === 'android' ? phone.pressBack() : phone.press('=Back'));
  await phone.press('=Finish');
  expect([phone.profile().level, phone.shows('home-ring')]).toEqual(['advanced', true]);
});
