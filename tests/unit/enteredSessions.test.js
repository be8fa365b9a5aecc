import { assert, integer, property } from 'fast-check';
import { planOfWorkout } from '@/features/run/utils/plans';
import { sessionSchema } from '@/features/sessions/services/sessionSchema';
import { enteredSession } from '@/features/sessions/utils/sessionOfRun';
import { anyOwnWorkout, SEED } from '../support/arbitraries';
import { storageOf, throughStorage } from '../support/history';
import { phoneScreens } from '../support/phoneScreens';
import { recordsOn } from '../support/progress';
import { DAY, NOON, SECOND, workoutSession } from '../support/runs';

const open = phoneScreens();

test('entering last week’s missing session gives the streak back, and deleting it takes it away again', async () => {
  const sessions = [-16, -14, -12, -9, -7, -1].map((day) => workoutSession('starter', NOON + day * DAY));
  const phone = await open({ storage: storageOf({ sessions }) });
  await phone.wait(SECOND);
  await phone.relaunch();
  const records = recordsOn(phone);
  await phone.press('tab-history', '=Add a session', '=ULTRA', ...Array(6).fill('day-back'));
  expect(phone.out.widget.streak).toBe(1);
  await phone.press('confirm');
  await phone.wait(SECOND);
  expect(phone.screenText()).toMatch(/31 December 2026 · entered afterwards[^]*45:00[^]*450/);
  expect([phone.out.widget.streak, recordsOn(phone)]).toEqual([7, records]);
  await phone.press('=Delete session', 'confirm', 'tab-home');
  expect(phone.find('home-streak')).toHaveTextContent('1');
});

test('any workout can be entered, with the time that was given, and reads back', () => {
  assert(
    property(anyOwnWorkout, integer({ min: 1, max: 600 }), (workout, minutes) => {
      const session = enteredSession(
        planOfWorkout(workout),
        { id: 'a', day: '2027-01-01', activeSec: 60 * minutes },
        NOON,
      );
      expect(session).toMatchObject({ status: 'completed', activeSec: 60 * minutes });
      expect(throughStorage(sessionSchema, session)).toEqual(session);
    }),
    { seed: SEED, numRuns: 60 },
  );
});

test('a set added to a saved session counts its reps, and changes no record', async () => {
  const phone = await open({ storage: storageOf({ sessions: [workoutSession('kb-starter', NOON - DAY)] }) });
  const records = recordsOn(phone);
  await phone.press('tab-history', 'history-row', '=Add a set');
  await phone.fire('=Movement: pick one or type a name', 'changeText', 'rows');
  await phone.press('confirm');
  expect([phone.storedSessions()[0].totalReps, recordsOn(phone)]).toEqual([140, records]);
  expect(phone.screenText()).toContain('Row\n10 each side · entered afterwards');
});
