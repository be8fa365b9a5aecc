import { View } from 'react-native';
import { Disc } from '@/shared/components/Disc';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { color, layout } from '@/shared/theme';

export function FormCues({ exerciseId }) {
  const { t } = useCopy();
  return [1, 2, 3].map((number) => (
    <View key={number} style={layout.row}>
      <Disc number={number} fill={color.success} size={28} />
      <ThemedText style={layout.fill}>{t(`form.${exerciseId}.cue${number}`)}</ThemedText>
    </View>
  ));
}
