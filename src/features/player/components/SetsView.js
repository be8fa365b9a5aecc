import { StyleSheet, View } from 'react-native';
import { traitsOf } from '@/features/engine';
import { useCopy } from '@/shared/copy';
import { flow } from '@/shared/theme';
import { usePlayer } from '../hooks/usePlayer';
import { setCaption } from '../utils/setCaption';
import { Dial } from './Dial';
import { LastSetRow } from './LastSetRow';
import { MainRow } from './MainRow';
import { PlayerWords } from './PlayerWords';
import { SetControls } from './SetControls';
import { StepRow } from './StepRow';

/** Everything that runs as sets and rests. Each row keeps its height, so no control moves between phases. */
export function SetsView() {
  const { run, compact } = usePlayer();
  const { headline, detail } = setCaption(useCopy(), run);
  return (
    <>
      <Dial />
      <View style={[flow.centred, compact ? styles.compactCaption : styles.caption]} accessible>
        <PlayerWords size={compact ? 22 : 27} centred>
          {headline}
        </PlayerWords>
        <PlayerWords preset="detail" size={compact ? 13 : 16} centred>
          {detail}
        </PlayerWords>
      </View>
      {traitsOf(run.plan).allowsUndo && (
        <SetControls>
          <LastSetRow />
        </SetControls>
      )}
      <StepRow />
      <MainRow />
    </>
  );
}

const styles = StyleSheet.create({
  caption: { minHeight: 76 },
  compactCaption: { minHeight: 44 },
});
