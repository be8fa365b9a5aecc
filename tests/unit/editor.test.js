// @android
import { Platform } from 'react-native';
import { expectedSec, restSecAfterSet } from '@/features/engine';
import { phoneScreens } from '../support/phoneScreens';
import { SECOND } from '../support/runs';

const open = phoneScreens();

async function addStep(phone, name) {
  await phone.press('add-step');
  await phone.fire('step-name', 'changeText', name);
}

test('the last step’s rest and the rest between rounds are one number, and it is the one that runs', async () => {
  const phone = await open();
  await phone.press('tab-train', 'workout-beast-mode', '=Copy and edit', '=6. Mountain climbers');
  await phone.type('=Rest in seconds (0–600)', '120');
  await phone.press('confirm');
  expect(phone.screenText()).toContain('40 s · rest 2:00 between rounds');
  await phone.press('editor-start');
  expect(restSecAfterSet(phone.run().plan, 5, 1)).toBe(120);
  await phone.press('end', '=Discard', 'tab-timer', 'new-circuit');
  await phone.type('=Rest between rounds in seconds (0–600)', '0');
  await addStep(phone, 'plank');
  await phone.type('=Rest in seconds (0–600)', '15');
  await phone.press('confirm', 'editor-start');
  expect(expectedSec(phone.run().plan, 1)).toBe(120);
});

test('a step opens with Ladder ticked if it has rungs', async () => {
  const phone = await open();
  await phone.press('tab-timer', 'new-circuit');
  await addStep(phone, 'swing');
  await phone.type('step-reps', '1-3');
  await phone.press('confirm', '=1. Swing');
  expect(phone.screen().getByRole('checkbox', { name: 'Ladder' })).toBeChecked();
});

test('a half-built workout is there after a kill, and Back keeps a step that was being typed', async () => {
  const phone = await open();
  await phone.press('tab-timer', 'new-fortime');
  await phone.type('editor-cap', '1x');
  await addStep(phone, 'kb swings');
  await (Platform.OS === 'android' ? phone.pressBack() : phone.fire('step-name', 'accessibilityEscape'));
  await phone.relaunch();
  await phone.press('tab-timer', '=Not saved yet');
  expect([phone.shows('=1. Swing'), phone.find('editor-cap').props.value]).toEqual([true, '1x']);
  await phone.press('=Back', 'confirm');
  expect(phone.shows('=Not saved yet')).toBe(false);
});

test('with the leave question dismissed, a copy saved from Train is what shows, and its name cannot be Tabata', async () => {
  const phone = await open();
  await phone.press('tab-timer', 'new-emom');
  await phone.type('editor-intervals', '7');
  await phone.press('tab-train');
  await phone.wait(SECOND);
  await phone.fire('cancel', 'accessibilityEscape');
  await phone.press('workout-starter', '=Copy and edit');
  await phone.fire('=Name', 'changeText', 'tabata');
  await phone.press('=Save');
  expect(phone.shows('=Name already used')).toBe(true);
  await phone.fire('=Name', 'changeText', 'Mine');
  await phone.press('=Save');
  expect([phone.shows('template-row'), phone.shows('=Not saved yet')]).toEqual([true, true]);
});
