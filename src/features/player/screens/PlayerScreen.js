import { useKeepAwake } from 'expo-keep-awake';
import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { accentOf } from '@/features/programme/utils/workoutFacts';
import { Question } from '@/shared/components/Question';
import { useCopy } from '@/shared/copy';
import { useBackPress } from '@/shared/hooks/useBackPress';
import { useGutter } from '@/shared/hooks/useGutter';
import { color, flow, space } from '@/shared/theme';
import { AmrapView } from '../components/AmrapView';
import { PhaseLine } from '../components/PhaseLine';
import { PlayerHeader } from '../components/PlayerHeader';
import { PlayerNotice } from '../components/PlayerNotice';
import { SetsView } from '../components/SetsView';
import { PlayerContext } from '../hooks/usePlayer';
import { answerIfFinished, dispatch } from '../services/runControl';
import { useRun } from '../services/runStore';

const COMPACT_BELOW = 700;

const WORK_PALETTE = {
  ground: color.work,
  inset: color.workInset,
  ink: color.onWork,
  quiet: color.onWork,
  primary: color.onWork,
};
const DARK_PALETTE = { ground: color.ground, inset: color.border, ink: color.text, quiet: color.muted };

function DidYouFinish() {
  const { t } = useCopy();
  return (
    <Question
      title={t('player.didYouFinish')}
      message={t('player.didYouFinishWhy')}
      confirmTitle={t('player.yesFinished')}
      cancelTitle={t('player.notFinished')}
      fill={color.success}
      onConfirm={() => answerIfFinished(true)}
      onCancel={() => answerIfFinished(false)}
      // Back is not an answer.
      onDismiss={() => {}}
    />
  );
}

export function PlayerScreen({ run }) {
  const { t } = useCopy();
  const askingIfFinished = useRun((state) => state.askingIfFinished);
  const [ending, setEnding] = useState(false);
  const insets = useSafeAreaInsets();
  const gutter = useGutter();
  const compact = useWindowDimensions().height - insets.top - insets.bottom < COMPACT_BELOW;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useBackPress(() => setEnding(true));

  const player = useMemo(
    () => ({
      run,
      compact,
      act: (action) => dispatch({ ...action, phaseSerial: run.phaseSerial }),
      palette: run.phase === 'work' ? WORK_PALETTE : { ...DARK_PALETTE, primary: accentOf(run.plan) },
    }),
    [run, compact],
  );

  const frame = {
    backgroundColor: player.palette.ground,
    paddingTop: insets.top + space.sm,
    paddingBottom: insets.bottom + (compact ? space.sm : space.md),
    paddingHorizontal: gutter,
    gap: compact ? 6 : space.sm,
  };

  return (
    <PlayerContext value={player}>
      <View style={[flow.fill, frame]}>
        <PlayerHeader onEnd={() => setEnding(true)} />
        {!ending && <PlayerNotice />}
        <PhaseLine />
        {run.plan.type === 'amrap' ? <AmrapView /> : <SetsView />}
      </View>
      {askingIfFinished && <DidYouFinish />}
      {ending && !askingIfFinished && (
        <Question
          title={t('player.endQuestion')}
          message={t(run.plan.challenge ? 'player.endKeepsReps' : 'player.endSavesUnfinished')}
          confirmTitle={t('player.endConfirm')}
          cancelTitle={t('player.keepGoing')}
          onConfirm={() => dispatch({ type: 'end' })}
          onCancel={() => setEnding(false)}
        />
      )}
    </PlayerContext>
  );
}
