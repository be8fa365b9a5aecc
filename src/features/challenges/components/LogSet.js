import { View } from 'react-native';
import { workoutName } from '@/features/programme/utils/wording';
import { useCorrection } from '@/features/progress/hooks/useCorrection';
import { ActionButton } from '@/shared/components/ActionButton';
import { RoundButton } from '@/shared/components/RoundButton';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { color, layout } from '@/shared/theme';

export function LogSetButton({ workout, ...buttonProps }) {
  const { t } = useCopy();
  const title = t('challenge.logSet');
  return (
    <ActionButton
      testID={`log-set-${workout.id}`}
      title={title}
      label={`${title}: ${workoutName(t, workout)}`}
      {...buttonProps}
    />
  );
}

export function LoggedAnswer({ answer }) {
  const { t } = useCopy();
  const correct = useCorrection();
  if (!answer) return null;
  return (
    <View style={layout.row}>
      <ThemedText preset="detail" tint={color.success} style={layout.fill}>
        {answer.message}
      </ThemedText>
      <RoundButton
        icon="rotate-ccw"
        label={t('player.undoSet')}
        onPress={() => correct(answer.undone, { asksToDelete: false })}
      />
    </View>
  );
}
