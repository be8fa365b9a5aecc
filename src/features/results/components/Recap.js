import { View } from 'react-native';
import { movementName } from '@/features/programme/utils/wording';
import { loggedAmount, totalsByMovement } from '@/features/sessions/utils/loggedAmount';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { layout, panel } from '@/shared/theme';

export function Recap({ session }) {
  const { t } = useCopy();
  if (session.sets.length === 0) return null;
  return (
    <View style={panel.padded}>
      <ThemedText preset="caps">{t('session.totals')}</ThemedText>
      {totalsByMovement(session.sets).map((total) => (
        <View key={total.key} style={layout.row} accessible>
          <ThemedText style={layout.fill}>{movementName(t, total)}</ThemedText>
          <ThemedText preset="strong">{loggedAmount(t, total)}</ThemedText>
        </View>
      ))}
    </View>
  );
}
