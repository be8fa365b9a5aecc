import { StyleSheet, View } from 'react-native';
import { activeMs, currentSection } from '@/features/engine';
import { leadSeconds, projectedRounds } from '@/features/sessions/utils/amrapPace';
import { roundSeconds } from '@/features/sessions/utils/amrapScore';
import { UNKNOWN_FIGURE } from '@/shared/components/StatTiles';
import { useCopy } from '@/shared/copy';
import { dotted } from '@/shared/utils/dotted';
import { clockDuration } from '@/shared/utils/durations';
import { usePlayer, useReadout } from '../hooks/usePlayer';
import { Digits } from './Digits';
import { PlayerText } from './PlayerText';

function leadText(t, lead) {
  if (lead === Infinity) return t('player.recordBeaten');
  return lead === 0
    ? t('player.levelWithRecord')
    : t(lead > 0 ? 'cues.ahead' : 'cues.behind', { time: clockDuration(Math.abs(lead)) });
}

/** The gap to the best attempt, large, over the last round's time and the rounds that this pace gives. */
export function PaceLine() {
  const { t } = useCopy();
  const { run, compact } = usePlayer();
  const { capSec, recordSplitsMs } = currentSection(run);
  const projected = useReadout((shown, now) =>
    projectedRounds(shown.splitsMs, activeMs(shown, now), capSec * 1000),
  );
  const lead = useReadout((shown, now) => leadSeconds(shown.splitsMs, activeMs(shown, now), recordSplitsMs));
  const lastRound = roundSeconds(run.splitsMs).at(-1);
  return (
    <View accessible>
      {recordSplitsMs && (
        <Digits size={compact ? 28 : 40} style={styles.lead}>
          {lead === null ? UNKNOWN_FIGURE : leadText(t, lead)}
        </Digits>
      )}
      <PlayerText preset="detail" size={compact ? 14 : 16} centred>
        {dotted(
          `${t('player.lastRound')} ${lastRound === undefined ? UNKNOWN_FIGURE : clockDuration(lastRound)}`,
          `${t('player.projected')} ${projected ?? UNKNOWN_FIGURE}`,
        )}
      </PlayerText>
    </View>
  );
}

const styles = StyleSheet.create({ lead: { letterSpacing: -1 } });
