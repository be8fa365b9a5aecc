import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isCountingRounds } from '@/features/engine';
import { Notice } from '@/shared/components/Notice';
import { useBackPress } from '@/shared/hooks/useBackPress';
import { useDialog } from '@/shared/hooks/useDialog';
import { useGutter } from '@/shared/hooks/useGutter';
import { layout, space } from '@/shared/theme';
import { usePlayer } from '../hooks/usePlayer';
import { AmrapControls, AmrapDisplay } from './AmrapView';
import { DoubtQuestion } from './DoubtQuestion';
import { EndDialog } from './EndDialog';
import { PhaseLine } from './PhaseLine';
import { PlayerHeader } from './PlayerHeader';
import { SetsControls, SetsDisplay } from './SetsView';

export function PlayerLayout({ notice }) {
  const { run, palette, wide, compact, cramped } = usePlayer();
  const { show, isOpen } = useDialog();
  const gutter = useGutter();
  const insets = useSafeAreaInsets();
  const askToEnd = () => run.doubts.length > 0 || show(<EndDialog />);
  useBackPress(askToEnd);

  const gap = cramped ? space.xs : space.sm;
  const frame = {
    paddingTop: insets.top + gap,
    paddingBottom: insets.bottom + (compact ? space.sm : space.md),
    paddingLeft: insets.left + gutter,
    paddingRight: insets.right + gutter,
    gap,
  };
  const [Display, Controls] = isCountingRounds(run)
    ? [AmrapDisplay, AmrapControls]
    : [SetsDisplay, SetsControls];
  const shownNotice = notice && !isOpen && <Notice {...notice} />;

  return (
    // It scrolls only in a window too small for the least that it can show.
    <ScrollView
      style={{ backgroundColor: palette.ground }}
      contentContainerStyle={[styles.growing, frame]}
      bounces={false}
    >
      <DoubtQuestion run={run} />
      <PlayerHeader onEnd={askToEnd} />
      {notice?.standsAlone ? (
        shownNotice
      ) : wide ? (
        <View style={[styles.growing, styles.columns]}>
          <View style={[layout.fill, { gap }]}>
            <PhaseLine />
            <Display />
          </View>
          <View style={[layout.fill, styles.controls, { gap }]}>
            {shownNotice}
            <Controls />
          </View>
        </View>
      ) : (
        <>
          {shownNotice}
          <PhaseLine />
          <Display />
          <Controls />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  columns: { flexDirection: 'row', gap: space.lg },
  controls: { justifyContent: 'flex-end' },
});
