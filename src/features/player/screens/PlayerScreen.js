import { useKeepAwake } from 'expo-keep-awake';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { accentOf } from '@/features/programme/utils/workoutFacts';
import { dispatch } from '@/features/run/services/runControl';
import { DialogHost } from '@/shared/components/DialogHost';
import { color } from '@/shared/theme';
import { PlayerLayout } from '../components/PlayerLayout';
import { PlayerContext } from '../hooks/usePlayer';

const COMPACT_BELOW = 700;

const WORK_PALETTE = {
  ground: color.work,
  inset: color.workInset,
  ink: color.onWork,
  quiet: color.onWork,
  primary: color.onWork,
};
const DARK_PALETTE = { ground: color.ground, inset: color.border, ink: color.text, quiet: color.muted };

export function PlayerScreen({ run }) {
  const insets = useSafeAreaInsets();
  const compact = useWindowDimensions().height - insets.top - insets.bottom < COMPACT_BELOW;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const player = useMemo(
    () => ({
      run,
      compact,
      act: (action) => dispatch({ ...action, phaseSerial: run.phaseSerial }),
      palette: run.phase === 'work' ? WORK_PALETTE : { ...DARK_PALETTE, primary: accentOf(run.plan) },
    }),
    [run, compact],
  );

  return (
    <PlayerContext value={player}>
      <DialogHost>
        <PlayerLayout />
      </DialogHost>
    </PlayerContext>
  );
}
