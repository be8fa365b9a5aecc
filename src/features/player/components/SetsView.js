// Everything that runs as sets and rests.
import { useState } from 'react';
import { followsProfileRest, hasSetsToAmend } from '@/features/engine';
import { useCopy } from '@/shared/copy';
import { usePlayer } from '../hooks/usePlayer';
import { showsPlate } from '../utils/setCaption';
import { Caption } from './Caption';
import { Dial } from './Dial';
import { DialSpace } from './DialSpace';
import { HeldWithSets } from './HeldWithSets';
import { LastSetRow } from './LastSetRow';
import { MainRow } from './MainRow';
import { PlayerText } from './PlayerText';
import { RepPlate } from './RepPlate';
import { SecondRow } from './SecondRow';

function ScaleSaved() {
  const { t } = useCopy();
  const { plan, restScale } = usePlayer().run;
  const [scaleAtFirst] = useState(restScale);
  if (restScale === scaleAtFirst || !followsProfileRest(plan)) return null;
  return (
    <PlayerText preset="detail" size={13} centred aria-live="polite">
      {t('player.scaleSaved')}
    </PlayerText>
  );
}

export function SetsDisplay() {
  const { run } = usePlayer();
  return (
    <>
      <DialSpace>
        {(box) =>
          showsPlate(run) ? (
            <HeldWithSets>
              <RepPlate box={box} />
            </HeldWithSets>
          ) : (
            <Dial box={box} />
          )
        }
      </DialSpace>
      <Caption />
      <ScaleSaved key={run.phaseSerial} />
    </>
  );
}

/** Each row keeps its height, so no control moves between phases. */
export function SetsControls() {
  const { run, cramped } = usePlayer();
  // It is held while paused, so where room is short it gives way to Resume.
  const hasLastSet = hasSetsToAmend(run.plan) && !(cramped && run.pausedAt !== null);
  return (
    <>
      {hasLastSet && (
        <HeldWithSets>
          <LastSetRow />
        </HeldWithSets>
      )}
      <SecondRow />
      <MainRow />
    </>
  );
}
