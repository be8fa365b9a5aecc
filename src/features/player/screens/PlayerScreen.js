import { useMemo } from 'react';
import { holdSecondsLeft } from '@/features/engine';
import { accentOf } from '@/features/programme/utils/workoutFacts';
import { dispatch } from '@/features/run/services/runControl';
import { useRun } from '@/features/run/services/runStore';
import { DialogHost } from '@/shared/components/DialogHost';
import { TapFeedback } from '@/shared/components/Tappable';
import { color } from '@/shared/theme';
import { PlayerLayout } from '../components/PlayerLayout';
import { PlayerContext } from '../hooks/usePlayer';
import { usePlayerNotice } from '../hooks/usePlayerNotice';
import { usePlayerSpace } from '../hooks/usePlayerSpace';
import { useScreenAwake } from '../hooks/useScreenAwake';

const WORK_PALETTE = {
  ground: color.work,
  inset: color.workInset,
  ink: color.onWork,
  quiet: color.onWork,
  outline: color.onWork,
  primary: color.onWork,
};
const DARK_PALETTE = {
  ground: color.ground,
  inset: color.border,
  ink: color.text,
  quiet: color.muted,
  outline: color.fieldBorder,
};

export function PlayerScreen({ run, storageNotice }) {
  const notice = usePlayerNotice(storageNotice);
  const { wide, compact, cramped } = usePlayerSpace(Boolean(notice));
  // What is left of an interval after its timed step is a rest.
  const isStepOver = useRun((state) => state.run === run && holdSecondsLeft(run, state.seenAt) === 0);
  const phase = isStepOver ? 'rest' : run.phase;
  useScreenAwake();

  const player = useMemo(
    () => ({
      run,
      phase,
      wide,
      compact,
      cramped,
      act: (action) => dispatch({ ...action, phaseSerial: run.phaseSerial }),
      palette:
        phase === 'work' && run.pausedAt === null
          ? WORK_PALETTE
          : { ...DARK_PALETTE, primary: accentOf(run.plan) },
    }),
    [run, phase, wide, compact, cramped],
  );

  return (
    <PlayerContext value={player}>
      {/* The run answers its own taps. */}
      <TapFeedback value={null}>
        <DialogHost>
          <PlayerLayout notice={notice} />
        </DialogHost>
      </TapFeedback>
    </PlayerContext>
  );
}
