import { useCopy } from '@/shared/copy';
import { usePlayer } from '../hooks/usePlayer';
import { PlayerButton } from './PlayerButton';

export function PauseButton(buttonProps) {
  const { t } = useCopy();
  const { run, act } = usePlayer();
  const paused = run.pausedAt !== null;
  const type = paused ? 'resume' : 'pause';
  return (
    <PlayerButton
      testID={type}
      icon={paused ? 'play' : 'pause'}
      label={t(`player.${type}`)}
      primary={paused}
      onPress={() => act({ type })}
      {...buttonProps}
    />
  );
}
