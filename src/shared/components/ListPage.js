import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGutter } from '../hooks/useGutter';
import { layout, space } from '../theme';
import { ThemedText } from './ThemedText';

const SCREENFUL = 6;

const idOf = ({ id }) => id;

/** A tab's first page, for a list that can grow for years. `children` stand between the title and the list. */
export function ListPage({ title, children, ...listProps }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[layout.fill, { paddingTop: insets.top }]}>
      <FlatList
        keyExtractor={idOf}
        initialNumToRender={SCREENFUL}
        maxToRenderPerBatch={4}
        windowSize={7}
        contentContainerStyle={[styles.list, { paddingHorizontal: useGutter() }]}
        ListHeaderComponent={
          <View style={styles.header}>
            <ThemedText preset="screenTitle">{title}</ThemedText>
            {children}
          </View>
        }
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: space.md, paddingBottom: space.lg },
  header: { gap: space.md },
});
