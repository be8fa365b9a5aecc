import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { holdsSets } from '@/features/engine';
import { isFromPointer, Tappable } from '@/shared/components/Tappable';
import { useCopy } from '@/shared/copy';
import { useFocusOutline } from '@/shared/hooks/useFocusOutline';
import { screenPresses } from '@/shared/services/presses';
import { color, corner, layout } from '@/shared/theme';
import { usePlayer, useReadout } from '../hooks/usePlayer';
import { Digits } from './Digits';
import { PlayerText } from './PlayerText';

// A tired hand lingers and slides.
const LONGEST_TAP_MS = 10_000;

function Rounds({ caption, tint, small }) {
  const { run, cramped } = usePlayer();
  const { height } = useWindowDimensions();
  return (
    <>
      <Digits testID="amrap-rounds" size={cramped ? 56 : Math.round(height / (small ? 10 : 5.5))} tint={tint}>
        {run.splitsMs.length}
      </Digits>
      <PlayerText size={cramped ? 18 : 24} tint={tint} centred>
        {caption}
      </PlayerText>
    </>
  );
}

export function PausedCounter({ small }) {
  const { t } = useCopy();
  const { act, palette } = usePlayer();
  return (
    <Tappable
      testID="resume"
      style={[layout.centred, styles.button, { backgroundColor: palette.primary }]}
      onPress={() => act({ type: 'resume' })}
    >
      <Rounds small={small} caption={t('player.resume')} tint={color.onAccent} />
    </Tappable>
  );
}

/** The AMRAP's tap-to-count button. A finger reaches it by the gesture, and a key by its click. */
export function RoundCounter({ small }) {
  const { t } = useCopy();
  const { run, act, palette } = usePlayer();
  const [pressed, setPressed] = useState(false);
  const [focusHandlers, outline] = useFocusOutline();
  const count = () => act({ type: 'countRound' });
  const ready = useReadout(holdsSets) || run.phase === 'ready';
  const ink = ready ? palette.ink : color.onAccent;

  const tap = Gesture.Tap()
    .withTestId('count-round')
    .runOnJS(true)
    .maxDuration(LONGEST_TAP_MS)
    .shouldCancelWhenOutside(false)
    .onBegin(() => setPressed(true))
    .onFinalize(() => setPressed(false))
    .onStart(() => screenPresses.admits({ id: 'count-round' }) && count());

  return (
    <GestureDetector gesture={tap}>
      <View
        testID="amrap-add"
        accessible
        focusable
        role="button"
        aria-disabled={ready}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={count}
        onClick={(event) => isFromPointer(event) || count()}
        {...focusHandlers}
        style={[
          layout.centred,
          styles.button,
          { backgroundColor: ready ? palette.inset : palette.primary },
          pressed && styles.pressed,
          outline,
        ]}
      >
        <Rounds small={small} caption={t('player.tapEachRound')} tint={ink} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, borderRadius: corner.sheet },
  pressed: { opacity: 0.75 },
});
