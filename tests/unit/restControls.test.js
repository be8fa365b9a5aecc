import { phoneScreens } from '../support/phoneScreens';

const open = phoneScreens();

test.each([
  ['starter', 'set-done', true],
  ['tabata', 'set-stop', false],
])('Longer in %s says whether it changed the saved setting', async (id, endSet, isSaved) => {
  const phone = await open();
  const saysSo = () => phone.shows('=Rest length saved for next time too');
  await phone.start(id);
  await phone.tap('skipRest');
  await phone.press(endSet);
  expect(saysSo()).toBe(false);
  await phone.press('rest-scale-up');
  expect([saysSo(), phone.profile().restScale === 1.25]).toEqual([isSaved, isSaved]);
});

test('Get ready shows +15 s and Skip, and no scale', async () => {
  const phone = await open();
  await phone.start('ultra');
  await phone.press('rest-add');
  expect([phone.secondsLeft(), phone.shows('rest-scale-up')]).toEqual([19, false]);
  await phone.press('rest-skip', 'end', 'confirm');
  await phone.start('cindy');
  await phone.press('rest-add', 'rest-skip');
  expect(phone.find('player-clock')).toHaveTextContent('20:00');
});
