import { steppedReps } from '@/features/engine';
import { useCopy } from '@/shared/copy';
import { usePlayer } from '../hooks/usePlayer';
import { PlayerButton } from './PlayerButton';

/** − or +, for `by` of -1 or 1. */
export function RepButton({ by, ...buttonProps }) {
  const { t } = useCopy();
  const { run, act } = usePlayer();
  return (
    <PlayerButton
      repeats
      icon={by < 0 ? 'minus' : 'plus'}
      label={t(by < 0 ? 'player.oneRepLess' : 'player.oneRepMore')}
      disabled={steppedReps(run, by) === null}
      onPress={() => act({ type: 'stepReps', by })}
      {...buttonProps}
    />
  );
}
