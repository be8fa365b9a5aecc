import { StyleSheet, View } from 'react-native';
import { currentBlock, phaseLengthMs, secondsLeft } from '@/features/engine';
import { Figure } from '@/features/guide/components/Figure';
import { MOVEMENTS } from '@/features/programme/constants/movements';
import { Ring } from '@/shared/components/Ring';
import { useCopy } from '@/shared/copy';
import { layout } from '@/shared/theme';
import { usePlayer, useReadout } from '../hooks/usePlayer';
import { clockText, showsPlainSeconds } from '../utils/clockFace';
import { dialLayout } from '../utils/dialLayout';
import { Countdown } from './Digits';
import { PlayerText } from './PlayerText';

const fractionLeft = (run, now) => (1000 * secondsLeft(run, now)) / phaseLengthMs(run);

function DrainingRing({ size, children }) {
  const { palette } = usePlayer();
  return (
    <Ring
      size={size}
      thickness={Math.round(size / 22)}
      fraction={useReadout(fractionLeft)}
      tint={palette.primary}
      track={palette.inset}
    >
      {children}
    </Ring>
  );
}

/** The countdown in its ring, with the figure of the movement that is being worked or comes next. */
export function Dial({ box }) {
  const { t } = useCopy();
  const { run } = usePlayer();
  const { exerciseId } = currentBlock(run);
  const widest = clockText({ ...run, pausedAt: null }, run.phaseStartedAt);
  const { digitSize, ringSize, figureSize, beside } = dialLayout(
    box,
    widest.length,
    exerciseId in MOVEMENTS && run.reps === null,
  );
  if (!ringSize) return <Countdown size={digitSize} />;
  return (
    <View style={[layout.centred, beside && styles.beside]}>
      <DrainingRing size={ringSize}>
        <Countdown size={digitSize} />
        {showsPlainSeconds(run) && (
          <PlayerText
            size={Math.round(ringSize / 14)}
            allowFontScaling={false}
            style={[styles.unit, { marginTop: digitSize * 0.6 }]}
          >
            {t('player.seconds')}
          </PlayerText>
        )}
      </DrainingRing>
      {figureSize > 0 && <Figure exerciseId={exerciseId} size={figureSize} still={run.pausedAt !== null} />}
    </View>
  );
}

const styles = StyleSheet.create({
  unit: { position: 'absolute', top: '50%' },
  beside: { flexDirection: 'row' },
});
