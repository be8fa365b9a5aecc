// Everything that runs as sets and rests.
import { awaitsTap, traitsOf } from '@/features/engine';
import { usePlayer } from '../hooks/usePlayer';
import { Caption } from './Caption';
import { Dial } from './Dial';
import { DialSpace } from './DialSpace';
import { HeldWithSets } from './HeldWithSets';
import { LastSetRow } from './LastSetRow';
import { MainRow } from './MainRow';
import { RepPlate } from './RepPlate';
import { SecondRow } from './SecondRow';

export function SetsDisplay() {
  const { run } = usePlayer();
  return (
    <>
      <DialSpace>
        {(box) =>
          awaitsTap(run) ? (
            <HeldWithSets>
              <RepPlate box={box} />
            </HeldWithSets>
          ) : (
            <Dial box={box} />
          )
        }
      </DialSpace>
      <Caption />
    </>
  );
}

/** Each row keeps its height, so no control moves between phases. */
export function SetsControls() {
  const { allowsUndo, carriesCount } = traitsOf(usePlayer().run.plan);
  return (
    <>
      {(allowsUndo || carriesCount) && (
        <HeldWithSets>
          <LastSetRow />
        </HeldWithSets>
      )}
      <SecondRow />
      <MainRow />
    </>
  );
}
