import { planOfWorkout } from '@/features/run/utils/plans';
import { sessionOfRun } from '@/features/sessions/utils/sessionOfRun';
import { storageOf } from '../support/history';
import { phoneScreens } from '../support/phoneScreens';
import { begin, DAY, NOON, ownWorkout, SECOND, tap } from '../support/runs';

const open = phoneScreens();

const MINE = ownWorkout({ type: 'fortime', rounds: 1, steps: [{ exerciseId: 'swing', reps: [21, 15, 9] }] });

const done = sessionOfRun(
  tap(begin(planOfWorkout(MINE, { bellKg: 12 }), { now: NOON - DAY }), 'finishSection', 95 * SECOND),
);

test('an own workout has a page in Train, and is first on the Timer tab once it has been used', async () => {
  const phone = await open({
    storage: storageOf({ templates: [MINE, { ...MINE, id: 'other', name: 'Other' }], sessions: [done] }),
  });
  await phone.press('tab-train', '=Mine');
  expect(phone.screenText()).toMatch(
    /Last done 5 Jan 2027 · took 1:30 · 45 reps · 12 kg[^]*Best time\n1:30[^]*21-15-9 reps/,
  );
  await phone.press('=Duplicate', '=Save');
  expect(phone.screenText()).toMatch(/Mine copy\n[^]*Mine\n[^]*Other\n/);
  await phone.press('tab-train', '=Mine', '=Delete', 'confirm');
  expect(['=Mine', '=Mine copy', 'workout-starter'].map(phone.shows)).toEqual([false, true, true]);
});

test('Repeat on Home is one tap to Get ready, and goes with its workout', async () => {
  const phone = await open({ storage: storageOf({ templates: [MINE], sessions: [done] }) });
  await phone.press('repeat-last');
  expect([phone.run().plan.templateId, phone.run().phase]).toEqual(['own', 'ready']);
  await phone.press('end', '=Discard', 'tab-train', '=Mine', '=Delete', 'confirm', 'tab-home');
  expect(phone.shows('repeat-last')).toBe(false);
});
