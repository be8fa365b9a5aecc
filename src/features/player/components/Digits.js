import { useReadout } from '../hooks/usePlayer';
import { clockText } from '../utils/clockFace';
import { PlayerText } from './PlayerText';

/** Numbers that are sized to their space, so the system's text size leaves them alone. */
export function Digits(textProps) {
  return <PlayerText preset="number" centred allowFontScaling={false} {...textProps} />;
}

export function Clock({ size }) {
  return (
    <Digits testID="player-clock" role="timer" size={size}>
      {useReadout(clockText)}
    </Digits>
  );
}
