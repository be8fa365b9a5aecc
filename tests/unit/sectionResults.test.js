import { lastFullInterval } from '@/features/sessions/utils/sectionResult';
import { sectionsOf } from '@/features/sessions/utils/sections';
import { sessionOfRun } from '@/features/sessions/utils/sessionOfRun';
import { withSetCount } from '@/features/sessions/utils/setCorrections';
import { storageOf } from '../support/history';
import { phoneScreens } from '../support/phoneScreens';
import { begin, MINUTE, ownPlan, SECOND, tap } from '../support/runs';

const open = phoneScreens();

async function resultsOf(afterMs, ...sections) {
  const phone = await open({ storage: storageOf({ profile: { liveCues: false } }) });
  await phone.start(ownPlan(...sections));
  await phone.lockFor(afterMs);
  return phone;
}

test('Results and History give each section’s result', async () => {
  const steps = [{ exerciseId: 'burpee', reps: 10 }];
  const phone = await resultsOf(
    20 * MINUTE,
    { type: 'emom', intervalSec: 60, intervals: 12, steps },
    { type: 'fortime', rounds: 1, capSec: 60, steps },
    { type: 'amrap', capSec: 300, steps },
  );
  await phone.type('=Burpee: reps done of the last set', '7');
  await phone.type('=Rounds', '4');
  expect(phone.screenText()).toMatch(
    /EMOM\n120 reps\n12:00\nFor time\n7 reps at the cap\n1:00[^]*AMRAP\n4 rounds\n5:00/,
  );
  await phone.press('results-done', 'tab-history');
  expect(phone.screenText()).toContain(
    'took 18:00 · EMOM 12:00 · For time 7 reps at the cap · AMRAP 4 rounds · 167 reps',
  );
});

test('an EMOM until a miss is scored by its last full interval, also after a correction', () => {
  const run = begin(
    ownPlan({
      type: 'emom',
      intervalSec: 60,
      intervals: 99,
      untilMissed: true,
      steps: [{ exerciseId: 'burpee', reps: [5, 6, 7, 8] }],
    }),
  );
  const session = sessionOfRun(tap(run, 'miss', 200 * SECOND));
  const scores = [session, withSetCount(session, 2, 6), withSetCount(session, 3, 8)].map((saved) =>
    lastFullInterval(sectionsOf(saved)[0]),
  );
  expect(scores).toEqual([3, 2, 4]);
});

test('a bare clock with no round is complete', async () => {
  const phone = await resultsOf(21 * MINUTE, { type: 'amrap', capSec: 1200, steps: [] });
  expect(phone.screenText()).toMatch(/WORKOUT COMPLETE[^]*20:00\nDURATION\n(?!0)/);
});
