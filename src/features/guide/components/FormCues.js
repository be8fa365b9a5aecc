import { View } from 'react-native';
import { Disc } from '@/shared/components/Disc';
import { Words } from '@/shared/components/Words';
import { useCopy } from '@/shared/copy';
import { color, flow } from '@/shared/theme';

export function FormCues({ exerciseId }) {
  const { t } = useCopy();
  return [1, 2, 3].map((number) => (
    <View key={number} style={flow.row}>
      <Disc number={number} fill={color.success} size={28} />
      <Words style={flow.fill}>{t(`form.${exerciseId}.cue${number}`)}</Words>
    </View>
  ));
}
