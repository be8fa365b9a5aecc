import { advance, challengeStanding, secondsLeft, workoutSecondsLeft } from '@/features/engine';
import { restBaseSec } from '@/features/profile/utils/restBase';
import { quarterInWords } from '@/features/programme/utils/wording';
import { sessionOfRun } from '@/features/sessions/utils/sessionOfRun';
import { createTranslator } from '@/shared/copy/translator';
import { recordsFrom } from '../support/progress';
import { begin, MINUTE, NOON, ownPlan, playOut, SECOND, tap, wait, workoutPlan } from '../support/runs';

const left = (run) => secondsLeft(run, run.seenAt);
const scale = (restScale) => ({ type: 'scaleRest', restScale });
const step = (by) => ({ type: 'stepReps', by });
const logSet = (reps) => ({ type: 'finishSet', reps });
const correctTo = (reps) => ({ type: 'correctSet', reps });
const inRest = (id = 'starter') => tap(begin(workoutPlan(id)), 'finishSet');

describe('rest', () => {
  // A 60 s rest at ½×, ¾× … 2×.
  test.each([
    ['beginner', 'strength', [57, 85, 113, 141, 170, 198, 226]],
    ['beginner', 'general', [45, 68, 90, 113, 135, 158, 180]],
    ['beginner', 'conditioning', [34, 51, 68, 85, 102, 119, 136]],
    ['intermediate', 'strength', [38, 56, 75, 94, 113, 131, 150]],
    ['intermediate', 'general', [30, 45, 60, 75, 90, 105, 120]],
    ['intermediate', 'conditioning', [23, 34, 45, 56, 68, 79, 90]],
    ['advanced', 'strength', [28, 42, 56, 70, 84, 98, 112]],
    ['advanced', 'general', [23, 34, 45, 56, 68, 79, 90]],
    ['advanced', 'conditioning', [17, 26, 34, 43, 51, 60, 68]],
  ])('for %s and %s, at every scale', (level, goal, seconds) => {
    const plan = workoutPlan('starter', { restBaseSec: restBaseSec({ level, goal }) });
    const rests = [0.5, 0.75, 1, 1.25, 1.5, 1.75, 2].map((restScale) =>
      left(tap(begin(plan, { restScale }), 'finishSet')),
    );
    expect(rests).toEqual(seconds);
  });

  test('is rounded once, after the base and the scale', () => {
    const plan = workoutPlan('reps-circuit', { restBaseSec: 56 });
    expect(left(tap(begin(plan, { restScale: 2 }), 'finishSet'))).toBe(37);
  });

  test('20 s into 60 s with one +15 s, 1.5× leaves 85 s, and the next such rest is 90 s', () => {
    const scaled = tap(tap(inRest('pullups-500'), 'extendRest', 10 * SECOND), scale(1.5), 10 * SECOND);
    expect(left(scaled)).toBe(85);
    expect(left(tap(tap(scaled, 'skipRest'), 'finishSet'))).toBe(90);
  });

  test('the scale keeps every +15 s of this rest, and none of an earlier one', () => {
    const scaled = ['extendRest', 'extendRest', scale(1.5)].reduce(
      (run, action) => tap(run, action, 0),
      inRest('pullups-500'),
    );
    const later = ['skipRest', 'finishSet', scale(0.5)].reduce((run, action) => tap(run, action, 0), scaled);
    expect([scaled, later].map(left)).toEqual([120, 30]);
  });

  test('between rounds replaces the last step’s: four Tabatas with 60 s between are 18:20', () => {
    const steps = [{ exerciseId: 'burpee', timeSec: 20, sets: 8, restSec: 10 }];
    const plan = ownPlan({ type: 'circuit', rounds: 4, roundRestSec: 60, steps });
    expect(sessionOfRun(playOut(begin(plan))).activeSec).toBe(1100);
  });

  test('a scale whose end has passed ends the rest now', () => {
    const run = tap(inRest(), scale(0.5), 40 * SECOND);
    expect(run).toMatchObject({ phase: 'work', phaseStartedAt: run.seenAt, activeMs: 41 * SECOND });
  });

  test('+15 s stacks however fast it is tapped, and adds to the time left in the workout', () => {
    const rest = wait(inRest(), SECOND);
    const extended = [0, 0, 0].reduce((run, ms) => tap(run, 'extendRest', ms), rest);
    expect(left(extended)).toBe(104);
    expect(workoutSecondsLeft(extended, rest.seenAt) - workoutSecondsLeft(rest, rest.seenAt)).toBe(45);
  });

  test('all three controls work while paused, and leave it paused', () => {
    const paused = tap(inRest(), 'pause', 10 * SECOND);
    const bent = tap(tap(paused, 'extendRest', MINUTE), scale(1.25), MINUTE);
    expect([left(bent), left(tap(bent, 'resume', MINUTE))]).toEqual([80, 80]);
    expect(tap(bent, 'skipRest')).toMatchObject({
      phase: 'work',
      pausedAt: paused.pausedAt,
      activeMs: 11 * SECOND,
    });
  });

  test.each(['ultra', 'cindy'])('the clock of %s cannot be skipped, extended or scaled', (id) => {
    const run = wait(begin(workoutPlan(id), { restScale: 2 }), 70 * SECOND);
    const after = ['skipRest', 'extendRest', scale(0.5), 'finishSet', 'undoSet', 'stopSet', 'passSet'].reduce(
      (next, action) => tap(next, action),
      run,
    );
    expect(after).toEqual({ ...run, seenAt: after.seenAt });
  });
});

describe('a tap meant for one phase', () => {
  test('logs nothing for a second after the phase changed by itself, while Pause and End answer', () => {
    const setsAfter = (ms) => tap(inRest(), 'finishSet', MINUTE + ms).sets.length;
    expect([220, 450, 999, 1000].map(setsAfter)).toEqual([1, 1, 1, 2]);
    expect(tap(inRest(), 'pause', MINUTE).pausedAt).not.toBeNull();
    expect(tap(inRest(), 'end', MINUTE).phase).toBe('done');
  });

  test('acts at once in a phase that a tap opened', () => {
    expect(tap(tap(inRest(), 'skipRest', 0), 'finishSet', 0).sets).toHaveLength(2);
  });

  test('is ignored when the screen was behind', () => {
    const rest = wait(begin(workoutPlan('tabata')), 26 * SECOND);
    const run = advance(rest, { type: 'skipRest', phaseSerial: rest.phaseSerial }, NOON + 57 * SECOND);
    expect([run.phase, left(run)]).toEqual(['rest', 8]);
  });
});

describe('sets', () => {
  test('the count can be corrected before the tap and in the rest after it', () => {
    const logged = tap(tap(begin(workoutPlan('starter')), step(1)), 'finishSet');
    expect(logged.sets[0].reps).toBe(11);
    expect(tap(logged, correctTo(9)).sets[0].reps).toBe(9);
  });

  test('undo reopens the last set with its count, also once the next has begun', () => {
    const logged = tap(begin(workoutPlan('starter')), logSet(7));
    for (const run of [logged, tap(logged, 'skipRest')]) {
      expect(tap(run, 'undoSet')).toMatchObject({ phase: 'work', reps: 7, sets: [] });
    }
  });

  test('in an EMOM a lowered count carries forward, also when it is the previous minute’s', () => {
    const lowered = tap(wait(begin(workoutPlan('ultra')), 5 * SECOND), step(-1), 30 * SECOND);
    const { sets } = playOut(tap(lowered, correctTo(9), 2 * MINUTE));
    expect(sets.map((set) => set.reps)).toEqual(Array(9).fill([14, 9, 10, 5, 8]).flat());
  });

  test('in an EMOM of one movement, correcting the previous minute changes this one too', () => {
    const plan = ownPlan({
      type: 'emom',
      intervalSec: 60,
      intervals: 3,
      steps: [{ exerciseId: 'swing', reps: 10 }],
    });
    expect(playOut(tap(begin(plan), correctTo(8), 90 * SECOND)).sets.map((set) => set.reps)).toEqual([
      8, 8, 8,
    ]);
  });

  test('an EMOM minute corrected to 0 is that minute alone', () => {
    const { sets } = playOut(tap(begin(workoutPlan('ultra')), correctTo(0), 90 * SECOND));
    expect([0, 5, 10].map((minute) => sets[minute].reps)).toEqual([0, 15, 15]);
  });

  test('a one-arm set is scaled and stepped per side, and logged as a total', () => {
    const press = tap(begin(workoutPlan('kb-shoulders', { repFactor: 1.1 })), 'passSet');
    expect([press.reps, tap(tap(press, step(-1)), 'finishSet').sets[1].reps]).toEqual([12, 10]);
  });

  test('an EMOM minute logs its count when it elapses, and ignores the rep factor', () => {
    const run = tap(wait(begin(workoutPlan('ultra', { repFactor: 1.5 })), 5 * SECOND), step(-1), 30 * SECOND);
    expect(wait(run, 29 * SECOND).sets).toEqual([]);
    expect(wait(run, 90 * SECOND).sets.map((set) => set.reps)).toEqual([14, 12]);
  });
});

describe('a cumulative challenge', () => {
  const from = (done) => begin(workoutPlan('pullups-500', { attempt: { number: 1, reps: done } }));

  test('suggests the last count, and never more than is left', () => {
    const second = tap(tap(from(470), logSet(12)), 'skipRest');
    expect([
      from(0).reps,
      second.reps,
      tap(tap(second, 'finishSet'), 'skipRest').reps,
      from(498).reps,
    ]).toEqual([5, 12, 6, 2]);
  });

  test.each([0, 201, 2.5])('refuses a set of %d', (count) => {
    expect(tap(from(0), logSet(count)).sets).toEqual([]);
  });

  test('reaching the target finishes the session, by a set or by a correction', () => {
    expect(tap(from(495), 'finishSet').status).toBe('completed');
    expect(tap(tap(from(494), 'finishSet'), correctTo(6)).status).toBe('completed');
  });

  test('Finish for today needs a rep, and End keeps the reps', () => {
    expect(tap(from(0), 'finishForToday').phase).toBe('work');
    const oneSet = tap(from(0), 'finishSet');
    expect(sessionOfRun(tap(oneSet, 'finishForToday'))).toMatchObject({ status: 'completed', totalReps: 5 });
    expect(sessionOfRun(tap(oneSet, 'end'))).toMatchObject({ status: 'abandoned', totalReps: 5 });
  });

  test('has a milestone at each quarter', () => {
    const quarters = [119, 120, 125, 247, 374].map((done) =>
      quarterInWords(createTranslator('en').t, challengeStanding(tap(from(done), 'finishSet'))),
    );
    expect(quarters).toEqual([
      null,
      'A quarter done: 125',
      null,
      'Halfway there: 252',
      'Three quarters done: 379',
    ]);
  });
});

describe('an AMRAP', () => {
  const started = wait(begin(workoutPlan('cindy')), 5 * SECOND);

  test('undo takes the last round, and stops at zero', () => {
    expect(tap(started, 'uncountRound').splitsMs).toEqual([]);
    expect(tap(tap(tap(started, 'countRound'), 'countRound'), 'uncountRound').splitsMs).toEqual([SECOND]);
  });

  test('splits leave out pauses', () => {
    const resumed = tap(tap(started, 'pause', 30 * SECOND), 'resume', 10 * MINUTE);
    expect(tap(resumed, 'countRound', 30 * SECOND).splitsMs).toEqual([60_000]);
  });

  test('a tap before the start or after the end adds nothing', () => {
    expect(tap(begin(workoutPlan('cindy')), 'countRound').splitsMs).toEqual([]);
    const late = advance(
      started,
      { type: 'countRound', phaseSerial: started.phaseSerial },
      started.phaseEndsAt,
    );
    expect(late).toMatchObject({ phase: 'done', splitsMs: [] });
  });
});

test.each(['skipRests', 'toString', undefined])('the unknown action %s throws', (type) => {
  expect(() => advance(inRest(), { type }, NOON + MINUTE)).toThrow(`Unknown action: ${type}`);
});

describe('cutting a set short', () => {
  const fullBody = begin(workoutPlan('full-body'));
  const inPlank = [1, 2, 3, 4].reduce((run) => tap(tap(run, 'finishSet'), 'skipRest'), fullBody);

  test('a plank dropped at 15 s logs 15 s, has its rest, and can be undone', () => {
    const stopped = tap(inPlank, 'stopSet', 15 * SECOND);
    expect([stopped.sets[4].durationSec, stopped.phase, left(stopped)]).toEqual([15, 'rest', 60]);
    const undone = tap(stopped, 'undoSet');
    expect([undone.phase, left(wait(undone, 5 * SECOND))]).toEqual(['ready', 40]);
  });

  test('End 25 s into a plank logs the hold', () => {
    expect(sessionOfRun(tap(inPlank, 'end', 25 * SECOND))).toMatchObject({
      status: 'abandoned',
      activeSec: 33,
      sets: [{}, {}, {}, {}, { exerciseId: 'plank', durationSec: 25, outcome: 'stopped' }],
    });
  });

  test('a passed set logs 0 and has no rest, and undo reopens it on its target', () => {
    const passed = tap(fullBody, 'passSet');
    expect(passed).toMatchObject({ phase: 'work', reps: 10, sets: [{ exerciseId: 'pull-up', reps: 0 }] });
    expect(tap(passed, 'undoSet')).toMatchObject({ reps: 4, sets: [] });
  });

  test('either leaves the circuit completed, with no best time', () => {
    for (const run of [tap(inPlank, 'stopSet'), tap(fullBody, 'passSet')]) {
      const session = sessionOfRun(playOut(run));
      expect(session.status).toBe('completed');
      expect(recordsFrom([session]).map(({ key }) => key)).not.toContain('bestTime:full-body');
    }
  });

  test.each([
    [4, 'completed'],
    [5, 'abandoned'],
  ])('a Tabata with %d of 8 rounds stopped is %s', (stops, status) => {
    const working = wait(begin(workoutPlan('tabata')), 5 * SECOND);
    const run = Array(stops)
      .fill()
      .reduce((next) => tap(tap(next, 'stopSet'), 'skipRest'), working);
    expect(sessionOfRun(playOut(run)).status).toBe(status);
  });

  test('is not possible in a challenge', () => {
    expect(tap(begin(workoutPlan('pullups-500')), 'passSet').sets).toEqual([]);
  });
});

describe('Get ready', () => {
  test('has +15 s and Skip, and none of it is active time', () => {
    const longer = tap(begin(workoutPlan('ultra')), 'extendRest', 2 * SECOND);
    const skipped = tap(longer, 'skipRest', 10 * SECOND);
    expect([left(longer), skipped.phase, left(skipped), skipped.activeMs]).toEqual([18, 'work', 60, 0]);
  });

  test('opens a timed set that Pass reaches', () => {
    const passed = ['passSet', 'passSet'].reduce(
      (run, action) => tap(run, action),
      begin(workoutPlan('starter')),
    );
    const working = wait(passed, 5 * SECOND);
    expect([passed.phase, left(passed), working.phase, left(working)]).toEqual(['ready', 5, 'work', 45]);
    expect(workoutSecondsLeft(passed, passed.seenAt)).toBe(workoutSecondsLeft(working, working.seenAt));
  });
});
