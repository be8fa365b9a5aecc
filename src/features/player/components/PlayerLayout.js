import { useLayoutEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { traitsOf } from '@/features/engine';
import { useRun } from '@/features/run/services/runStore';
import { useBackPress } from '@/shared/hooks/useBackPress';
import { useDialog } from '@/shared/hooks/useDialog';
import { useGutter } from '@/shared/hooks/useGutter';
import { flow, space } from '@/shared/theme';
import { usePlayer } from '../hooks/usePlayer';
import { AmrapView } from './AmrapView';
import { DidYouFinish } from './DidYouFinish';
import { EndQuestion } from './EndQuestion';
import { PhaseLine } from './PhaseLine';
import { PlayerHeader } from './PlayerHeader';
import { PlayerNotice } from './PlayerNotice';
import { SetsView } from './SetsView';

export function PlayerLayout() {
  const { run, palette, compact } = usePlayer();
  const askingIfFinished = useRun((state) => state.askingIfFinished);
  const { show, close } = useDialog();
  const insets = useSafeAreaInsets();
  const askToEnd = () => askingIfFinished || show(<EndQuestion />);
  useBackPress(askToEnd);

  useLayoutEffect(() => {
    if (!askingIfFinished) return undefined;
    show(<DidYouFinish />);
    return close;
  }, [askingIfFinished, show, close]);

  const frame = {
    backgroundColor: palette.ground,
    paddingTop: insets.top + space.sm,
    paddingBottom: insets.bottom + (compact ? space.sm : space.md),
    paddingHorizontal: useGutter(),
    gap: compact ? 6 : space.sm,
  };

  return (
    <View style={[flow.fill, frame]}>
      <PlayerHeader onEnd={askToEnd} />
      <PlayerNotice />
      <PhaseLine />
      {traitsOf(run.plan).countsRounds ? <AmrapView /> : <SetsView />}
    </View>
  );
}
