import { StyleSheet, View } from 'react-native';
import { corner, space } from '../theme';
import { ThemedText } from './ThemedText';

export function Tag({ title, tint }) {
  return (
    <View style={[styles.tag, { borderColor: tint }]}>
      <ThemedText preset="strong" tint={tint} style={styles.title}>
        {title}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    borderWidth: 1,
    borderRadius: corner.small,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
  },
  title: { fontSize: 12 },
});
