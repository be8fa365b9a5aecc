// What the tests of the cues share.
import { advance, TICK } from '@/features/engine';
import { lengthMsOf } from './doubles/playlistDouble';
import { storageOf } from './history';
import { launchPhone } from './phone';
import { NOON, ownPlan, SECOND } from './runs';

/** A run that starts at noon, on a phone that `prepare` may first put out of order. */
export async function playing(plan, { profile, sessions, ...options } = {}, prepare) {
  const phone = await launchPhone({
    storage: storageOf({ profile, sessions }),
    now: NOON - SECOND,
    ...options,
  });
  await phone.wait(SECOND);
  prepare?.(phone);
  await phone.start(plan);
  return phone;
}

/** The same, locked, with the heartbeat out of step with the deadlines. */
export async function pocketed(...args) {
  const phone = await playing(...args);
  await phone.wait(537);
  await phone.step(phone.out.audio.restartLoop);
  await phone.lock();
  return phone;
}

/** Prepares a phone for a long run, whose beats are most of what a test costs. */
export const slowBeats = ({ out }) => (out.audio.beatMs = 500);

/** Rounds of one two-sided timed set. */
export const carryPlan = (timeSec, restSec, rounds) =>
  ownPlan({
    type: 'circuit',
    rounds,
    roundRestSec: restSec,
    steps: [{ exerciseId: 'overhead-carry', timeSec, sets: 1, restSec }],
  });

export const soundMs = (kind) => lengthMsOf(`assets/sounds/cue_${kind}.wav`);

/** What came out as `kind`, each as `[ms since noon, value]`. */
export const timeline = ({ out }, kind) =>
  out.log.filter((entry) => entry.kind === kind).map(({ at, value }) => [at - NOON, value?.text ?? value]);

export const lines = ({ out }) => out.spoken.map(({ text }) => text);

export const changesHeard = ({ out }) =>
  out.log.filter(({ kind, value }) => kind === 'heard' && value !== 'cue_countdown');

export function deadlinesOf(startRun) {
  const deadlines = [];
  for (let run = startRun; run.phase !== 'done'; run = advance(run, TICK, run.phaseEndsAt))
    deadlines.push(run.phaseEndsAt);
  return deadlines;
}

export function expectAsleep({ out, service }) {
  expect([out.audio.isLooping(), service.running, service.unfinishedTasks]).toEqual([false, false, 0]);
  expect(service.crashed).toBe(false);
}

export function expectNothingLeft(phone) {
  expectAsleep(phone);
  expect([phone.notifications.pending.size, phone.lockScreen().length]).toEqual([0, 0]);
}
