import { StyleSheet, View } from 'react-native';
import { corner, space } from '../theme';
import { Words } from './Words';

export function Tag({ title, tint }) {
  return (
    <View style={[styles.tag, { borderColor: tint }]}>
      <Words preset="strong" tint={tint} style={styles.title}>
        {title}
      </Words>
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
