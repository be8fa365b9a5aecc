import * as figures from '@/features/guide/utils/drawFigure';
import { loggedAmount } from '@/features/sessions/utils/loggedAmount';
import { createTranslator } from '@/shared/copy/translator';
import { clockDuration } from '@/shared/utils/durations';
import { storageOf } from '../support/history';
import { phoneScreens } from '../support/phoneScreens';
import { challengeSession, HOUR, MINUTE, NOON, SECOND, workoutSession } from '../support/runs';

const open = phoneScreens();

test('a kettlebell session shows when it began and the bell that it used, as does its workout’s page', async () => {
  const phone = await open({ storage: storageOf({ profile: { kbWeightKg: 15.87654, liveCues: false } }) });
  await phone.start('ultra');
  await phone.lockFor(46 * MINUTE);
  await phone.changeProfile({ kbWeightKg: 20 });
  await phone.press('results-done', 'tab-history');
  expect(phone.find('history-row')).toHaveTextContent(/at 12:00 · took 45:00 · 450 reps/);
  await phone.press('history-row');
  expect(phone.screenText()).toContain('Wednesday 6 January 2027 · at 12:00 · Kettlebell, 15.88 kg');
  await phone.press('tab-train', 'workout-ultra');
  expect(phone.screenText()).toContain('Last done 6 Jan 2027 · took 45:00 · 450 reps · 15.88 kg');
});

test('a duration is written one way', () => {
  expect([59, 600, 3600, 4409].map(clockDuration)).toEqual(['0:59', '10:00', '1:00:00', '1:13:29']);
  expect(loggedAmount(createTranslator('en').t, { reps: 0, durationSec: 3600 })).toBe('1:00:00');
});

test('Home says when sessions are too short for the ring', async () => {
  const sessions = ['tabata', 'tabata', 'starter'].map((id, index) =>
    workoutSession(id, NOON - (index + 1) * HOUR),
  );
  const phone = await open({ storage: storageOf({ sessions }) });
  expect(phone.screenText()).toContain('1/3\nWeekly goal\n2 sessions under 5 min do not fill the ring');
});

test('Reminders does not call them off while the prompt is up, and shows a failure to schedule', async () => {
  const phone = await open({ permission: 'undetermined' });
  let answer;
  phone.notifications.answerToPrompt = new Promise((resolve) => (answer = resolve));
  await phone.press('tab-you', '=Reminders', '=Remind me');
  expect(phone.screenText()).not.toContain('off in system settings');
  await phone.step(() => answer('granted'));

  phone.notifications.broken = true;
  await phone.press('=Sunday');
  expect(phone.screenText()).toContain('The reminders could not be set.');
  phone.notifications.broken = false;
  await phone.press('=Try again');
  expect([phone.shows('=Try again'), phone.notifications.pending.size]).toEqual([false, 4]);
});

test('a failed reset is shown in a dialog', async () => {
  const phone = await open();
  phone.disk.fails = (call) => call === 'multiRemove';
  await phone.press('tab-you', '=Reset app data', 'confirm', 'confirm');
  expect(phone.screenText()).toBe(
    'Reset app data\nThe data could not be erased. Try again.\nTry again\nCancel',
  );
});

test('a figure moves with no render, and not behind a locked screen', async () => {
  const drawing = jest.fn(figures.drawFigure);
  const phone = await open({
    reducedMotion: false,
    replacing: { '../utils/drawFigure': { ...figures, drawFigure: drawing } },
  });
  await phone.press('tab-train', 'workout-kb-starter', '=Swing');
  drawing.mockClear();
  const { props } = phone.find('=Figure showing: Swing');
  await phone.wait(SECOND);
  const frames = drawing.mock.calls.length;
  await phone.lock();
  await phone.wait(SECOND);
  expect([
    frames > 25,
    drawing.mock.calls.length,
    phone.find('=Figure showing: Swing').props === props,
  ]).toEqual([true, frames, true]);
});

test('one session and one minute are singular, and a finished attempt has a duration', async () => {
  const sessions = [challengeSession('pullups-500', [200, 200, 100], { now: NOON - HOUR })];
  const phone = await open({ storage: storageOf({ sessions }) });
  expect(phone.screenText()).toContain('1\nSESSION\n1\nMINUTE\n');
  await phone.press('tab-train', 'workout-pullups-500');
  expect(phone.screenText()).toContain('1:06\nDURATION');
});

test('Train says what its tags mean', async () => {
  const phone = await open();
  await phone.press('tab-train');
  expect(phone.screenText()).toContain('BW: Bodyweight · KB: Kettlebell · MIX: Mixed');
});

test('History’s header leads to the records', async () => {
  const phone = await open({ storage: storageOf({ sessions: [workoutSession('starter', NOON - HOUR)] }) });
  await phone.press('tab-history', '=Records');
  expect(phone.screenText()).toContain('Air squat\nBest set\n10 reps');
});
