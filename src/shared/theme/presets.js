import { StyleSheet } from 'react-native';
import { face } from './fonts';
import { color, corner, space } from './tokens';

const regular = { fontFamily: face.regular, color: color.text };
const bold = { fontFamily: face.bold, color: color.text };

export const typography = StyleSheet.create({
  screenTitle: { ...bold, fontSize: 40, letterSpacing: -0.8 },
  pageTitle: { ...bold, fontSize: 30, letterSpacing: -0.5 },
  heading: { ...bold, fontSize: 19, letterSpacing: -0.2 },
  strong: { ...bold, fontSize: 16 },
  body: { ...regular, fontSize: 16, lineHeight: 23 },
  detail: { ...regular, fontSize: 14, lineHeight: 20, color: color.muted },
  caps: { ...bold, fontSize: 12, letterSpacing: 1.2, color: color.muted },
  number: { ...bold, fontSize: 22, fontVariant: ['tabular-nums'] },
});

const bordered = { backgroundColor: color.card, borderWidth: 1, borderColor: color.border };

export const panel = StyleSheet.create({
  padded: { ...bordered, borderRadius: corner.card, padding: space.md, gap: space.sm },
  plain: { ...bordered, borderRadius: corner.row },
  sunken: { ...bordered, borderRadius: corner.row, backgroundColor: color.inset },
  focused: { outlineStyle: 'solid', outlineWidth: 3, outlineOffset: 2, outlineColor: color.text },
});

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  stack: { gap: space.sm },
  centred: { alignItems: 'center', justifyContent: 'center' },
  centredText: { textAlign: 'center' },
});
