import { StyleSheet, View } from 'react-native';
import {
  awaitsTap,
  blockOfSet,
  canMiss,
  EXTRA_REST_MS,
  isLoneClock,
  isMaxHold,
  restSecAfterSet,
  setCount,
} from '@/features/engine';
import { Figure } from '@/features/guide/components/Figure';
import { MOVEMENTS } from '@/features/programme/constants/movements';
import { useCopy } from '@/shared/copy';
import { layout, space, target } from '@/shared/theme';
import { usePlayer } from '../hooks/usePlayer';
import { afterThisSet } from '../utils/setCaption';
import { HeldWithSets } from './HeldWithSets';
import { PauseButton } from './PauseButton';
import { PlayerButton } from './PlayerButton';
import { PlayerText } from './PlayerText';

const ROOMY_HEIGHT = 80;

function RestButtons() {
  const { t } = useCopy();
  const { run, act } = usePlayer();
  const seconds = EXTRA_REST_MS / 1000;
  return (
    <>
      <PlayerButton
        testID="rest-add"
        repeats
        title={`+${t('units.seconds', { count: seconds })}`}
        accessibilityHint={t('player.addRest', { seconds })}
        style={layout.fill}
        onPress={() => act({ type: 'extendRest' })}
      />
      <PlayerButton
        testID="rest-skip"
        title={t('player.skip')}
        primary={run.pausedAt === null}
        style={layout.fill}
        onPress={() => act({ type: 'skipRest' })}
      />
    </>
  );
}

// With no rest in between, as in the warm-up, this is the only chance to see the next movement.
function UpNext() {
  const { t } = useCopy();
  const { run, compact } = usePlayer();
  const { plan, sets, restScale } = run;
  const { exerciseId } = blockOfSet(plan, sets.length + 1);
  const followsAtOnce =
    sets.length + 1 < setCount(plan) && restSecAfterSet(plan, sets.length, restScale) === 0;
  return (
    <View style={[layout.fill, layout.row]}>
      <PlayerText size={compact ? 16 : 19} centred numberOfLines={3} style={layout.fill}>
        {afterThisSet(t, run)}
      </PlayerText>
      {followsAtOnce && !compact && exerciseId in MOVEMENTS && (
        <Figure exerciseId={exerciseId} size={64} still />
      )}
    </View>
  );
}

function mainActionOf(run) {
  if (isMaxHold(run)) return { testID: 'set-stop', title: 'player.stop', type: 'stopSet' };
  if (canMiss(run)) return { title: 'player.missed', type: 'miss' };
  if (!awaitsTap(run)) return null;
  if (isLoneClock(run)) return { testID: 'all-done', title: 'player.stop', type: 'finishSection' };
  return { testID: 'set-done', title: 'player.done', type: 'finishSet' };
}

function WorkButton() {
  const { t } = useCopy();
  const { run, act } = usePlayer();
  const action = mainActionOf(run);
  if (!action) return <UpNext />;
  return (
    <HeldWithSets>
      <PlayerButton
        testID={action.testID}
        title={t(action.title)}
        primary
        style={layout.fill}
        onPress={() => act({ type: action.type })}
      />
    </HeldWithSets>
  );
}

/** Pause never grows into the place of Skip or Done, where a late tap for them would stop the clock. */
export function MainRow() {
  const { t } = useCopy();
  const { run, compact } = usePlayer();
  const row = [styles.row, { height: compact ? target.player : ROOMY_HEIGHT }];
  if (run.pausedAt !== null && run.phase === 'work') {
    return (
      <View style={row}>
        <PauseButton title={t('player.resume')} style={layout.fill} />
      </View>
    );
  }
  return (
    <View style={row}>
      <PauseButton style={styles.pause} />
      {run.phase !== 'work' && <RestButtons />}
      {run.phase === 'work' && <WorkButton />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  pause: { width: '32%' },
});
