import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCopy } from '../copy';
import { useGutter } from '../hooks/useGutter';
import { color, layout, space } from '../theme';
import { FormScroll } from './FormScroll';
import { RoundButton } from './RoundButton';
import { ThemedText } from './ThemedText';

/**
 * A scrolling screen. A tab's first page has a large title; one with `onBack` has a back button and a
 * smaller title. `beside` stands next to the title, and `footer` is pinned. `fullScreen` is for pages with no
 * tab bar below them.
 */
export function Page({ title, tint, onBack, footer, hasFields, fullScreen, scrollRef, beside, children }) {
  const { t } = useCopy();
  const insets = useSafeAreaInsets();
  const sides = { paddingHorizontal: useGutter() };
  const Scroll = hasFields ? FormScroll : ScrollView;
  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: fullScreen ? insets.bottom : 0 }]}>
      {onBack && (
        <View style={[layout.row, styles.bar, sides]}>
          <RoundButton icon="chevron-left" label={t('actions.back')} onPress={onBack} />
        </View>
      )}
      <Scroll
        ref={scrollRef}
        contentContainerStyle={[styles.content, sides]}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
      >
        {title && (
          <View style={styles.titleRow}>
            <ThemedText preset={onBack ? 'pageTitle' : 'screenTitle'} tint={tint} style={styles.title}>
              {title}
            </ThemedText>
            {beside}
          </View>
        )}
        {children}
      </Scroll>
      {footer && <View style={[styles.footer, sides]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: color.ground },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  title: { maxWidth: '100%' },
  bar: { paddingTop: space.sm, paddingBottom: space.xs },
  content: { paddingTop: space.md, paddingBottom: space.lg, gap: space.md },
  footer: { paddingVertical: space.sm, gap: space.sm, borderTopWidth: 1, borderTopColor: color.border },
});
