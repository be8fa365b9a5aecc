import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/shared/components/ActionButton';
import { useCopy } from '@/shared/copy';
import { space } from '@/shared/theme';
import { EDITABLE_TYPES } from '../utils/draft';

/** A button for each type of section that can be built. */
export function TypeButtons({ onChoose }) {
  const { t } = useCopy();
  return (
    <View style={styles.grid}>
      {EDITABLE_TYPES.map((type) => (
        <ActionButton
          key={type}
          testID={`new-${type}`}
          title={t(`editor.types.${type}`)}
          style={styles.type}
          onPress={() => onChoose(type)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  type: { flexGrow: 1, flexBasis: '45%', paddingHorizontal: space.xs },
});
