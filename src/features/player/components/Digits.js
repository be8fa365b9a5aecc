import { useReadout } from '../hooks/usePlayer';
import { clockText } from '../utils/clockFace';
import { PlayerWords } from './PlayerWords';

/** Numbers that are sized to their space, so the system's text size leaves them alone. */
export function Digits(wordsProps) {
  return <PlayerWords preset="number" centred allowFontScaling={false} {...wordsProps} />;
}

export function Countdown({ size }) {
  return (
    <Digits testID="player-clock" role="timer" size={size}>
      {useReadout(clockText)}
    </Digits>
  );
}
