import { begin, MINUTE, SECOND, tap, workoutPlan } from '../support/runs';

describe('while paused', () => {
  test('Skip and Done for 16 minutes log nothing in REPS HYBRID', () => {
    const paused = tap(tap(begin(workoutPlan('reps-hybrid')), 'finishSet', 25 * SECOND), 'pause');
    const taps = Array(16).fill(['skipRest', 'finishSet']).flat();
    const run = taps.reduce((next, type) => tap(next, type, 30 * SECOND), paused);
    expect([run.phase, run.sets]).toEqual(['work', paused.sets]);
  });

  test('CINDY counts no round', () => {
    const paused = tap(begin(workoutPlan('cindy')), 'pause', MINUTE);
    expect([1, 2, 3].reduce((run) => tap(run, 'countRound', MINUTE), paused).splitsMs).toEqual([]);
  });
});
