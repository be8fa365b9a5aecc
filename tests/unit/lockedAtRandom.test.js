import { array, assert, asyncProperty, boolean, constantFrom, integer, oneof, record } from 'fast-check';
import { Platform } from 'react-native';
import { SEED } from '../support/arbitraries';
import {
  carryPlan,
  changesHeard,
  deadlinesOf,
  expectNothingLeft,
  playing,
  soundMs,
  timeline,
} from '../support/listening';
import { NOON, SECOND, timerPlan } from '../support/runs';

const BEAT_MS = 100;
const isAndroid = Platform.OS === 'android';

const runs = (usual) => ({ seed: SEED, numRuns: Number(process.env.PROPERTY_RUNS ?? usual) });

/** Each cue of two rounds of a carry, as its second, sound and words. */
function cuesOfCarries(workSec, restSec) {
  const second = 5 + workSec + restSec;
  return [
    [5, 'work', /^Round 1 of 2\. Overhead carry, .*each side$/],
    [5 + workSec / 2, 'switch', /^Switch sides$/],
    [5 + workSec, 'rest', /^Rest, .*Next: Overhead carry/],
    ...(restSec >= 30 ? [[second - 10, 'soon', /^Ten seconds$/]] : []),
    [second, 'work', /^Last set\. Overhead carry/],
    [second + workSec / 2, 'switch', /^Switch sides$/],
    [second + workSec, 'finish', /^Workout complete/],
  ];
}

test('whatever the lengths and the heartbeat’s phase, each cue sounds on time and is then spoken', async () => {
  const anyWork = oneof(integer({ min: 5, max: 20 }), integer({ min: 5, max: 130 }));
  await assert(
    asyncProperty(
      anyWork,
      integer({ min: 1, max: 45 }),
      integer({ min: 0, max: BEAT_MS - 1 }),
      async (workSec, restSec, beatOffsetMs) => {
        const phone = await playing(carryPlan(workSec, restSec, 2));
        await phone.wait(beatOffsetMs);
        await phone.step(phone.out.audio.restartLoop);
        await phone.lock();
        await phone.wait((2 * workSec + restSec + 12) * SECOND);

        const cues = cuesOfCarries(workSec, restSec);
        const heard = changesHeard(phone);
        const spoken = timeline(phone, 'spoken').slice(1);
        expect(heard.map(({ value }) => value)).toEqual(cues.map(([, kind]) => `cue_${kind}`));
        expect(spoken.map(([, text]) => text)).toEqual(
          cues.map(([, , words]) => expect.stringMatching(words)),
        );
        const untimely = cues.filter(([second, kind], index) => {
          const soundAt = heard[index].at - NOON;
          const [lateMs, gapMs] = [soundAt - second * SECOND, spoken[index][0] - soundAt - soundMs(kind)];
          return lateMs < 0 || lateMs > BEAT_MS || gapMs < 0 || gapMs > soundMs('countdown');
        });
        expect([untimely, phone.notifications.cues(), phone.problems()]).toEqual([[], [], []]);
        expectNothingLeft(phone);
      },
    ),
    runs(8),
  );
});

const anyEvent = record({
  // Mostly close to a change, where the hand-over is decided.
  afterChangeMs: oneof(
    integer({ min: -900, max: 1300 }),
    integer({ min: -900, max: 1300 }),
    integer({ min: -6000, max: 0 }),
  ),
  sameChange: boolean(),
  what: constantFrom(
    ...['lock', 'lock', 'lock', 'unlock', 'unlock', 'kill', 'permission', 'failBeeps', 'failLoop'],
    ...(isAndroid ? ['demote', 'destroy'] : ['cover', 'call', 'hangUp', 'unplug']),
  ),
});

/** What can happen to a phone. It notes when it was `denied` notifications, and when the app was `cutOff`. */
function mishapsOf(phone, { denied, cutOff }) {
  const { app, notifications, out, service } = phone;
  const cuttingOff = (effect) => () => cutOff.push(Date.now()) && phone.step(effect);
  const moves = {
    lock: () => app.isVisible() && phone.lock(),
    unlock: () => (app.state === 'dead' ? phone.launch() : phone.unlock()),
    cover: () => app.state === 'active' && phone.cover(),
    call: cuttingOff(out.audio.startCall),
    hangUp: () => phone.step(() => out.audio.endCall({ resumes: Date.now() % 2 === 0 })),
    unplug: cuttingOff(out.audio.unplugHeadphones),
    kill: cuttingOff(phone.kill),
    failBeeps: cuttingOff(() => out.audio.failPlayers(Boolean)),
    failLoop: () => out.audio.failPlayers((name) => name === null),
    demote: cuttingOff(() => !app.isVisible() && service.demote()),
    destroy: cuttingOff(() => !app.isVisible() && service.destroy()),
    async permission() {
      const isDenied = notifications.permission === 'granted';
      notifications.permission = isDenied ? 'denied' : 'granted';
      if (isDenied) return denied.push({ from: Date.now(), to: Infinity });
      // It is allowed again in the system's settings, from which the trainee comes back.
      denied.at(-1).to = Date.now();
      await moves.lock();
      return moves.unlock();
    },
  };
  return moves;
}

test('whatever is locked, interrupted, denied, killed, failed or stopped, each change is cued once', async () => {
  const anyLength = integer({ min: 8, max: 13 });
  await assert(
    asyncProperty(
      array(anyEvent, { maxLength: 16, size: 'max' }),
      constantFrom(true, true, true, false),
      anyLength,
      anyLength,
      async (events, liveCues, workSec, restSec) => {
        const phone = await playing(timerPlan(workSec, restSec, 6), { profile: { liveCues } });
        const deadlines = deadlinesOf(phone.run());
        const [denied, cutOff] = [[], []];
        const moves = mishapsOf(phone, { denied, cutOff });

        let change = 1;
        for (const { afterChangeMs, sameChange, what } of events) {
          change = Math.min(change + (sameChange ? 0 : 1), deadlines.length - 1);
          await phone.wait(Math.max(0, deadlines[change] + afterChangeMs - Date.now()));
          await moves[what]();
        }
        await phone.wait(deadlines.at(-1) + 7 * SECOND - Date.now());

        const heard = changesHeard(phone).map(({ at }) => at);
        const given = [...heard, ...phone.notifications.cues().map(({ at }) => at)];
        const faults = deadlines.flatMap((deadline) => {
          const isOfChange = (at) => at >= deadline && at < deadline + 7 * SECOND;
          const times = given.filter(isOfChange).length;
          const mayMiss = denied.some(({ from, to }) => deadline + 6 * SECOND >= from && deadline <= to);
          // Between a sound's start and its player's first report.
          const mayDouble = cutOff.some(
            (at) => at >= heard.find(isOfChange) && at <= heard.find(isOfChange) + 20,
          );
          return times === 1 || (times === 0 && mayMiss) || (times === 2 && mayDouble)
            ? []
            : [{ second: (deadline - NOON) / SECOND, times }];
        });
        expect(faults).toEqual([]);

        await moves.lock();
        await moves.unlock();
        await phone.tap({ type: 'answerDoubt', counts: true }, 0);
        await phone.wait(7 * SECOND);
        expect(phone.storedSessions()).toMatchObject([{ activeSec: 6 * workSec + 5 * restSec }]);
        expectNothingLeft(phone);
      },
    ),
    runs(15),
  );
});
