import { StyleSheet, View } from 'react-native';
import { currentBlock } from '@/features/engine';
import { Figure } from '@/features/guide/components/Figure';
import { MOVEMENTS } from '@/features/programme/constants/movements';
import { Ring } from '@/shared/components/Ring';
import { useCopy } from '@/shared/copy';
import { layout } from '@/shared/theme';
import { usePlayer, useReadout } from '../hooks/usePlayer';
import { clockWidth, ringFraction, showsPlainSeconds } from '../utils/clockFace';
import { dialLayout } from '../utils/dialLayout';
import { Clock } from './Digits';
import { PlayerText } from './PlayerText';

function ClockRing({ size, children }) {
  const { palette } = usePlayer();
  return (
    <Ring
      size={size}
      thickness={Math.round(size / 22)}
      fraction={useReadout(ringFraction)}
      tint={palette.primary}
      track={palette.inset}
    >
      {children}
    </Ring>
  );
}

/** The clock in its ring, with the figure of the movement that is being worked or comes next. */
export function Dial({ box }) {
  const { t } = useCopy();
  const { run } = usePlayer();
  const { exerciseId } = currentBlock(run);
  const isPlain = useReadout(showsPlainSeconds);
  const { digitSize, ringSize, figureSize, beside } = dialLayout(
    box,
    useReadout(clockWidth),
    exerciseId in MOVEMENTS && run.reps === null,
  );
  if (!ringSize) return <Clock size={digitSize} />;
  return (
    <View style={[layout.centred, beside && styles.beside]}>
      <ClockRing size={ringSize}>
        <Clock size={digitSize} />
        {isPlain && (
          <PlayerText
            size={Math.round(ringSize / 14)}
            allowFontScaling={false}
            style={[styles.unit, { marginTop: digitSize * 0.6 }]}
          >
            {t('player.seconds')}
          </PlayerText>
        )}
      </ClockRing>
      {figureSize > 0 && <Figure exerciseId={exerciseId} size={figureSize} still={run.pausedAt !== null} />}
    </View>
  );
}

const styles = StyleSheet.create({
  unit: { position: 'absolute', top: '50%' },
  beside: { flexDirection: 'row' },
});
