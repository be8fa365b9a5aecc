// Random workouts of several sections, against a timeline that is worked out here and not by the engine.
import { sumOf } from '@/shared/utils/arithmetic';
import { SEED } from '../support/arbitraries';
import { storageOf } from '../support/history';
import { launchPhone } from '../support/phone';
import { MINUTE, ownPlan, SECOND } from '../support/runs';
import { seededRandom } from '../support/seededRandom';

const READY_SEC = 5;
const SET_SEC = 7;

function randomSection(random) {
  const type = random.pick(['circuit', 'emom', 'amrap', 'fortime']);
  const amounts = [
    { reps: 4 },
    { reps: [3, 2, 1] },
    { timeSec: 10 },
    ...(type === 'circuit' ? [{ countsUp: true }] : []),
  ];
  const steps = Array.from({ length: random.between(1, 3) }, () => ({
    exerciseId: 'burpee',
    perSide: random.chance(0.3),
    ...random.pick(amounts),
    ...(type === 'circuit' && { sets: random.between(1, 2), restSec: random.pick([0, 6]) }),
  }));
  steps.forEach(
    (step, index) =>
      (step.joined = Boolean(type !== 'amrap' && step.reps && steps[index - 1]?.reps && random.chance(0.4))),
  );
  const numbers = {
    circuit: { rounds: random.between(1, 2), roundRestSec: random.pick([0, 9]) },
    emom: { intervalSec: 20, intervals: random.between(3, 7) },
    amrap: { capSec: 60 },
    fortime: { rounds: random.between(1, 2), capSec: random.pick([undefined, 25, 32]) },
  };
  return { type, steps, restAfterSec: random.pick([0, 15]), ...numbers[type] };
}

/** Stretches of `{ sec, tap?, reps?, isReady?, section? }`, in order. A tap ends its stretch. */
function timelineOf(sections) {
  const stretches = [];
  const rest = (sec, section) => sec > 0 && stretches.push({ sec, isRest: true, section });
  const getReady = () => stretches.at(-1)?.isRest || stretches.push({ sec: READY_SEC, isReady: true });

  sections.forEach(
    (
      { type, steps, rounds, roundRestSec, intervalSec, intervals, capSec = Infinity, restAfterSec },
      section,
    ) => {
      const groups = steps.reduce(
        (all, step) => (step.joined ? [...all.slice(0, -1), [...all.at(-1), step]] : [...all, [step]]),
        [],
      );
      const repsOf = (group, pass) =>
        sumOf(group, ({ reps = 0, perSide }) => (reps[pass % 3] ?? reps) * (perSide ? 2 : 1));
      const work = (stretch) => stretches.push({ ...stretch, section });
      if (type === 'fortime' || (section === 0 && (type !== 'circuit' || steps[0].timeSec))) getReady();
      if (type === 'amrap') {
        for (const pass of [0, 1]) work({ sec: 25, tap: 'countRound', reps: repsOf(steps, pass) });
        work({ sec: 10 });
      } else if (type === 'emom') {
        for (let index = 0; index < intervals; index += 1)
          work({
            sec: intervalSec,
            reps: repsOf(groups[index % groups.length], Math.floor(index / groups.length)),
          });
      } else {
        const round = groups.flatMap((group) => Array(group[0].sets ?? 1).fill(group));
        const count = rounds * (steps.some(({ reps }) => reps?.length) ? 3 : 1) * round.length;
        for (let index = 0, leftSec = capSec; index < count && leftSec > 0; index += 1) {
          const group = round[index % round.length];
          const [{ timeSec, countsUp, restSec }] = group;
          const sec = timeSec ?? SET_SEC;
          if (countsUp) getReady();
          work(
            sec > leftSec
              ? { sec: leftSec }
              : {
                  sec,
                  tap: !timeSec && (countsUp ? 'stopSet' : 'finishSet'),
                  reps: repsOf(group, Math.floor(index / round.length)),
                },
          );
          leftSec -= sec;
          if (index < count - 1) rest((index + 1) % round.length === 0 ? roundRestSec : restSec, section);
        }
      }
      if (section < sections.length - 1) rest(restAfterSec);
    },
  );
  return stretches;
}

test.each([...Array(Number(process.env.PROPERTY_RUNS ?? 12)).keys()])(
  'a random day with locks, kills and pauses is logged as it was done (seed %d)',
  async (seed) => {
    const random = seededRandom(SEED + 7919 * seed);
    const sections = Array.from({ length: random.between(2, 5) }, () => randomSection(random));
    const stretches = timelineOf(sections);
    const phone = await launchPhone({
      permission: 'denied',
      storage: storageOf({ profile: { liveCues: false } }),
    });
    await phone.start(ownPlan(...sections));

    for (const { sec, tap } of stretches) {
      const firstMs = random.between(0, sec * SECOND - 1);
      await (random.chance(0.06) ? phone.relaunch(firstMs) : phone.lockFor(firstMs));
      if (random.chance(0.1)) {
        await phone.tap('pause', 0);
        await phone.tap('resume', random.between(1, 20 * MINUTE));
      }
      await phone.tap(tap || 'tick', sec * SECOND - firstMs);
    }

    const secondsOf = (isCounted) => sumOf(stretches.filter(isCounted), ({ sec }) => sec);
    expect(phone.storedSessions()).toMatchObject([
      {
        status: 'completed',
        activeSec: secondsOf(({ isReady }) => !isReady),
        totalReps: sumOf(stretches, ({ reps = 0 }) => reps),
        sections: sections.map((_, index) => ({ activeSec: secondsOf(({ section }) => section === index) })),
      },
    ]);
  },
);
