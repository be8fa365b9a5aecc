import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { awaitsTap, phaseLengthMs, secondsLeft } from '@/features/engine';
import { Ring } from '@/shared/components/Ring';
import { useCopy } from '@/shared/copy';
import { useMeasuredSize } from '@/shared/hooks/useMeasuredSize';
import { flow } from '@/shared/theme';
import { usePlayer, useReadout } from '../hooks/usePlayer';
import { clockText, showsPlainSeconds } from '../utils/clockFace';
import { Countdown, Digits } from './Digits';
import { PlayerWords } from './PlayerWords';

// Text height as a share of the ring, by the number of characters that must fit inside it.
const DIGIT_SHARE = { 1: 0.5, 2: 0.5, 3: 0.38, 4: 0.33, 5: 0.26 };
const LONGER_SHARE = 0.21;

const fractionLeft = (run, now) => (awaitsTap(run) ? 1 : (1000 * secondsLeft(run, now)) / phaseLengthMs(run));

function DrainingRing({ size }) {
  const { palette } = usePlayer();
  return (
    <Ring
      size={size}
      thickness={Math.round(size / 22)}
      fraction={useReadout(fractionLeft)}
      tint={palette.primary}
      track={palette.inset}
    />
  );
}

/** The ring, around the countdown or a set's reps. It takes the space that the controls leave. */
export function Dial() {
  const { t } = useCopy();
  const { run } = usePlayer();
  const window = useWindowDimensions();
  const [{ width, height }, onLayout] = useMeasuredSize({
    width: window.width,
    height: window.height * 0.36,
  });
  const size = Math.floor(Math.min(width, height));
  const showsReps = awaitsTap(run);
  const widest = showsReps ? String(run.reps) : clockText({ ...run, pausedAt: null }, run.phaseStartedAt);
  const digitSize = Math.round(size * (DIGIT_SHARE[widest.length] ?? LONGER_SHARE));
  const unit = showsReps ? t('player.reps') : showsPlainSeconds(run) && t('player.seconds');
  return (
    <View style={flow.fill} onLayout={onLayout}>
      <View style={[StyleSheet.absoluteFill, flow.centred]}>
        <DrainingRing size={size} />
      </View>
      <View style={[StyleSheet.absoluteFill, flow.centred]}>
        {showsReps ? (
          <Digits testID="set-reps" size={digitSize}>
            {run.reps}
          </Digits>
        ) : (
          <Countdown size={digitSize} />
        )}
        <PlayerWords
          size={Math.round(size / 14)}
          allowFontScaling={false}
          style={[styles.unit, { marginTop: digitSize / 2 }]}
        >
          {run.pausedAt === null ? unit : t('player.paused')}
        </PlayerWords>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ unit: { position: 'absolute', top: '50%' } });
