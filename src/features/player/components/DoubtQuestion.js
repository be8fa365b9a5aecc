import { useLayoutEffect } from 'react';
import { activeMs, blockOfSet } from '@/features/engine';
import { movementName } from '@/features/programme/utils/wording';
import { dispatch } from '@/features/run/services/runControl';
import { useRun } from '@/features/run/services/runStore';
import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { useCopy } from '@/shared/copy';
import { useDialog } from '@/shared/hooks/useDialog';
import { color } from '@/shared/theme';
import { clockDuration } from '@/shared/utils/durations';

function wordingOf(t, run) {
  const [{ kind, lastSeen, setNumber, tookMs }] = run.doubts;
  if (!lastSeen) {
    const time = clockDuration(Math.round(tookMs / 1000));
    return { topic: 'longSet', values: { time, name: movementName(t, blockOfSet(run.plan, setNumber)) } };
  }
  const time = clockDuration(Math.round(activeMs({ ...run, ...lastSeen }, lastSeen.seenAt) / 1000));
  if (kind === 'ranAway') return { topic: kind, values: { time } };
  return { topic: run.phase === 'done' ? 'ended' : 'closed', values: { time } };
}

function Question() {
  const { t } = useCopy();
  const run = useRun((state) => state.run);
  if (!run?.doubts.length) return null;
  const { topic, values } = wordingOf(t, run);
  const say = (part) => t(`doubt.${topic}.${part}`, values);
  return (
    <ConfirmDialog
      title={say('question')}
      message={say('why')}
      confirmTitle={say('yes')}
      cancelTitle={say('no')}
      fill={color.success}
      onConfirm={() => dispatch({ type: 'answerDoubt', counts: true })}
      onCancel={() => dispatch({ type: 'answerDoubt', counts: false })}
      // Back is not an answer.
      onDismiss={() => {}}
    />
  );
}

/** Keeps the question about the run's next doubt on screen. */
export function DoubtQuestion({ run }) {
  const { show, close } = useDialog();
  const [doubt] = run.doubts;
  useLayoutEffect(() => {
    if (!doubt) return undefined;
    show(<Question />);
    return close;
  }, [doubt, show, close]);
  return null;
}
