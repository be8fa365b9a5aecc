import {
  awaitsTap,
  canMiss,
  elapsedMs,
  EXTRA_REST_MS,
  isCountingDown,
  isCountingRounds,
  isForTime,
  isLoneClock,
  isMaxHold,
} from '@/features/engine';
import { nameOf } from '@/features/programme/utils/wording';
import { dotted } from '@/shared/utils/dotted';
import { cueWording } from './cueWording';
import { phaseCue } from './runCues';

const BUTTON_TITLES = {
  skipRest: (t) => t('player.skip'),
  extendRest: (t) => `+${t('units.seconds', { count: EXTRA_REST_MS / 1000 })}`,
  finishSet: (t) => t('player.done'),
  finishSection: (t) => t('player.allDone'),
  stopSet: (t) => t('player.stop'),
  miss: (t) => t('player.missed'),
  countRound: (t) => t('player.addRound'),
  pause: (t) => t('player.pause'),
  resume: (t) => t('player.resume'),
};

/** The engine's actions that the lock screen offers. */
export function buttonsOf(run) {
  if (run.phase === 'done') return [];
  if (run.pausedAt !== null) return ['resume'];
  if (run.phase !== 'work') return ['skipRest', 'extendRest', 'pause'];
  if (isMaxHold(run)) return ['stopSet'];
  if (canMiss(run)) return ['miss', 'pause'];
  if (isForTime(run))
    return [...(awaitsTap(run) && !isLoneClock(run) ? ['finishSet'] : []), 'pause', 'finishSection'];
  if (awaitsTap(run)) return ['finishSet'];
  return [isCountingRounds(run) ? 'countRound' : 'pause'];
}

/** Ties a button to one phase of one run. */
export const targetOf = (run) => `${run.sessionId}.${run.phaseSerial}`;

export const controlsOf = (t, run, opensApp) => ({
  buttons: buttonsOf(run).map((type) => ({ type, title: BUTTON_TITLES[type](t) })),
  target: targetOf(run),
  opensApp,
});

/** What the lock screen shows. `live` if the app is kept running, and `opensApp` if it cannot take a press. */
export function lockScreenCard(t, run, { live, opensApp }) {
  const { title, body } = cueWording(t, phaseCue(run));
  const elapsed = elapsedMs(run, run.phaseStartedAt);
  const phase = run.phase === 'work' && title !== t('phases.work') && t('phases.work');
  return {
    title: dotted(run.pausedAt === null ? phase : t('player.paused'), title),
    body: isCountingRounds(run)
      ? dotted(nameOf(t, run.plan), t('units.rounds', { count: run.splitsMs.length }))
      : body,
    endsAt: isCountingDown(run) ? run.phaseEndsAt : null,
    countsUpFrom: run.pausedAt === null && elapsed !== null ? run.phaseStartedAt - elapsed : null,
    controls: controlsOf(t, run, opensApp),
    channelName: t('cues.controlsChannel'),
    live,
  };
}
