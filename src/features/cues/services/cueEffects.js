import { useCopy } from '@/shared/copy';
import { announce } from '@/shared/services/announce';
import { logProblem, quietly } from '@/shared/services/problems';
import { playLoop, stopLoop } from './heartbeat';
import { isServiceUp, showCard } from './lockScreen';
import {
  cancelScheduledCue,
  dismissDeliveredCues,
  recheckScheduledCues,
  scheduleCues,
} from './scheduledCues';
import { discardSounds, playSound, prepareSounds, stopSounds } from './sound';
import { hush, say, warmVoice } from './speech';
import { lightTap, stopVibrating, vibrate } from './vibration';

let wakeTimer;
let cardQueue = Promise.resolve();

/** Runs `start(report)`, and reports `failure` if it throws. */
async function reporting(report, failure, start) {
  try {
    await start(report);
  } catch (error) {
    report(failure);
    throw error;
  }
}

// By the name under which a failure is logged.
const EFFECTS = {
  haptics: {
    tap: lightTap,
    vibrate: ({ pulsesMs }) => vibrate(pulsesMs),
    stopVibrating,
  },
  sound: {
    prepareSounds,
    playSound: ({ kind }, { send }) =>
      reporting(
        (status) => send({ type: 'sound', kind, status }),
        'failed',
        (report) => playSound(kind, report),
      ),
    stopSounds,
    rebuildSounds({ except }) {
      logProblem('sound', 'A sound did not begin');
      discardSounds(except);
      return prepareSounds();
    },
  },
  voice: {
    warmVoice,
    say: ({ text }) => say(text, useCopy.getState().language),
    hush,
  },
  heartbeat: {
    playLoop: ({ anew }, { send }) =>
      reporting(
        (status) => send({ type: 'loop', status }),
        'refused',
        (report) => playLoop(anew, report),
      ),
    stopLoop,
  },
  cues: {
    announce: ({ words }) => announce(words),
    schedule: scheduleCues,
    cancelCue: ({ cueId }) => cancelScheduledCue(cueId),
    dismissDelivered: dismissDeliveredCues,
    recheckSchedule: recheckScheduledCues,
    // One at a time, so that an older card cannot land last.
    showCard: ({ card, buzzes }) =>
      (cardQueue = cardQueue.then(() => quietly('lock screen', () => showCard(card, buzzes)))),
    checkService: async ({ cueId }, { send }) => (await isServiceUp()) && send({ type: 'heard', cueId }),
    catchUp: (_, { catchUp }) => catchUp?.(),
    wakeIn({ ms }, { send }) {
      clearTimeout(wakeTimer);
      if (ms < Infinity) wakeTimer = setTimeout(() => send({ type: 'wake' }), ms);
    },
  },
};

const SOURCES = Object.keys(EFFECTS);

/** Carries out one effect of the sequence. A failure is logged, and never touches the timer. */
export function perform(effect, links) {
  const source = SOURCES.find((name) => effect.type in EFFECTS[name]);
  return quietly(source, () => EFFECTS[source][effect.type](effect, links));
}
