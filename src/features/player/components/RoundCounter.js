import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { holdsSets } from '@/features/engine';
import { isFromPointer } from '@/shared/components/Tappable';
import { useCopy } from '@/shared/copy';
import { useFocusOutline } from '@/shared/hooks/useFocusOutline';
import { screenPresses } from '@/shared/services/presses';
import { color, corner, flow } from '@/shared/theme';
import { usePlayer, useReadout } from '../hooks/usePlayer';
import { Digits } from './Digits';
import { PlayerWords } from './PlayerWords';

// A tired hand lingers and slides.
const LONGEST_TAP_MS = 10_000;

/** The AMRAP's tap-to-count button. A finger reaches it by the gesture, and a key by its click. */
export function RoundCounter() {
  const { t } = useCopy();
  const { run, act, palette } = usePlayer();
  const { height } = useWindowDimensions();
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
    <GestureHandlerRootView style={flow.fill}>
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
            flow.centred,
            styles.button,
            { backgroundColor: ready ? palette.inset : palette.primary },
            pressed && styles.pressed,
            outline,
          ]}
        >
          <Digits testID="amrap-rounds" size={Math.round(height / 5.5)} tint={ink}>
            {run.splitsMs.length}
          </Digits>
          <PlayerWords size={18} tint={ink} centred>
            {t('player.tapEachRound')}
          </PlayerWords>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, borderRadius: corner.sheet, overflow: 'hidden' },
  pressed: { opacity: 0.75 },
});
