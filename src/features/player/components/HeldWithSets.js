import { holdsSets } from '@/features/engine';
import { ControlsHeld } from '@/shared/components/Tappable';
import { usePlayer, useReadout } from '../hooks/usePlayer';

/** Holds the controls inside, which log or end a set, for as long as the engine would refuse them. */
export function HeldWithSets({ children }) {
  const { run } = usePlayer();
  return (
    // The key makes them new controls in each phase, so a press that began in the last one is lost.
    <ControlsHeld key={run.phaseSerial} value={useReadout(holdsSets)}>
      {children}
    </ControlsHeld>
  );
}
