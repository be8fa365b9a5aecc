import { StyleSheet, View } from 'react-native';
import { Icon } from '@/shared/components/Icon';
import { Tappable } from '@/shared/components/Tappable';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { color, layout, space, target } from '@/shared/theme';
import { TABS } from './tabs';

/** The library's own bar has no focus state and clips long labels. */
export function TabBar({ state, navigation, insets }) {
  const { t } = useCopy();

  function open(key, name) {
    // On the tab that is showing, this event returns to its first page and the top of its list.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const id = name.toLowerCase();
        const selected = index === state.index;
        const tint = selected ? color.text : color.muted;

        return (
          <Tappable
            key={key}
            testID={`tab-${id}`}
            role="tab"
            label={t(`tabs.${id}`)}
            aria-selected={selected}
            style={[layout.centred, styles.tab]}
            onPress={() => open(key, name)}
          >
            <Icon name={TABS[name].icon} tint={tint} />
            <ThemedText preset="strong" tint={tint} allowFontScaling={false} style={styles.label}>
              {t(`tabs.${id}`)}
            </ThemedText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: color.card, borderTopWidth: 1, borderTopColor: color.border },
  tab: { flex: 1, height: target.button + space.xs, gap: space.xs },
  label: { fontSize: 10.5 },
});
