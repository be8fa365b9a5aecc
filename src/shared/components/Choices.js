import { StyleSheet, View } from 'react-native';
import { color, layout, panel, space } from '../theme';
import { Tappable } from './Tappable';
import { ThemedText } from './ThemedText';

/** One of several `{ value, title, detail? }`. Those with a detail line stack; others flow in a row. */
export function Choices({ label, options, value, onChange }) {
  const stacked = options.some((option) => option.detail);
  return (
    <View role="radiogroup" aria-label={label} style={stacked ? layout.stack : styles.flowing}>
      {options.map((option) => (
        <Choice
          key={option.value}
          role="radio"
          title={option.title}
          detail={option.detail}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

export function Choice({ title, detail, chosen, style, ...tappableProps }) {
  const tint = chosen ? color.onAccent : undefined;
  return (
    <Tappable
      aria-checked={chosen}
      style={[panel.sunken, styles.choice, detail && styles.roomy, chosen && styles.chosen, style]}
      {...tappableProps}
    >
      <ThemedText
        preset={detail ? 'heading' : 'strong'}
        tint={tint}
        centred={!detail}
        style={!detail && styles.title}
      >
        {title}
      </ThemedText>
      {detail && (
        <ThemedText preset="detail" tint={tint}>
          {detail}
        </ThemedText>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  flowing: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  choice: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.sm },
  roomy: { paddingHorizontal: space.md, paddingVertical: space.md, gap: 2 },
  chosen: { backgroundColor: color.text, borderColor: color.text },
  title: { fontSize: 14 },
});
