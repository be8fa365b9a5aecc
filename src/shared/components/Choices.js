import { StyleSheet, View } from 'react-native';
import { color, flow, space, surface } from '../theme';
import { Tappable } from './Tappable';
import { Words } from './Words';

/** One of several `{ value, title, detail? }`. Those with a detail line stack; others flow in a row. */
export function Choices({ label, options, value, onChange }) {
  const stacked = options.some((option) => option.detail);
  return (
    <View role="radiogroup" aria-label={label} style={stacked ? flow.stack : styles.flowing}>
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
      style={[surface.inset, styles.choice, detail && styles.roomy, chosen && styles.chosen, style]}
      {...tappableProps}
    >
      <Words
        preset={detail ? 'heading' : 'strong'}
        tint={tint}
        centred={!detail}
        style={!detail && styles.title}
      >
        {title}
      </Words>
      {detail && (
        <Words preset="detail" tint={tint}>
          {detail}
        </Words>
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
