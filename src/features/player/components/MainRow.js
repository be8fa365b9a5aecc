import { StyleSheet, View } from 'react-native';
import { awaitsTap, EXTRA_REST_MS } from '@/features/engine';
import { useCopy } from '@/shared/copy';
import { flow, space, target } from '@/shared/theme';
import { usePlayer } from '../hooks/usePlayer';
import { afterThisSet } from '../utils/setCaption';
import { PauseButton } from './PauseButton';
import { PlayerButton } from './PlayerButton';
import { PlayerWords } from './PlayerWords';
import { SetControls } from './SetControls';

const ROOMY_HEIGHT = 80;

/** Pause never grows into the place of Skip or Done, where a late tap for them would stop the clock. */
export function MainRow() {
  const { t } = useCopy();
  const { run, act, compact } = usePlayer();
  const seconds = EXTRA_REST_MS / 1000;
  const running = run.pausedAt === null;
  return (
    <View style={[styles.row, { height: compact ? target.player : ROOMY_HEIGHT }]}>
      <PauseButton style={styles.pause} />
      {run.phase === 'rest' && (
        <>
          <PlayerButton
            testID="rest-add"
            repeats
            title={`+${t('units.seconds', { count: seconds })}`}
            accessibilityHint={t('player.addRest', { seconds })}
            style={flow.fill}
            onPress={() => act({ type: 'extendRest' })}
          />
          <PlayerButton
            testID="rest-skip"
            title={t('player.skip')}
            primary={running}
            style={flow.fill}
            onPress={() => act({ type: 'skipRest' })}
          />
        </>
      )}
      {run.phase === 'work' && !awaitsTap(run) && (
        <View style={[flow.fill, flow.centred]}>
          <PlayerWords size={compact ? 17 : 21} centred>
            {afterThisSet(t, run)}
          </PlayerWords>
        </View>
      )}
      {awaitsTap(run) && (
        <SetControls>
          <PlayerButton
            testID="set-done"
            title={t('player.done')}
            primary={running}
            style={flow.fill}
            onPress={() => act({ type: 'finishSet' })}
          />
        </SetControls>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  pause: { width: '27%' },
});
