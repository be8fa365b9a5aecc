import { use, useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useCopy } from '../copy';
import { announce } from '../services/announce';
import { reveal } from '../services/reveal';
import { color, layout, panel, space, target, typography } from '../theme';
import { KEYPADS } from './keypads';
import { ControlsHeld, Tappable } from './Tappable';
import { ThemedText } from './ThemedText';

/**
 * A labelled text input, with the `problem` from utils/typedInput beside it, and under that its `consequence`.
 * `keypad` names one of KEYPADS. Each new problem `reveals` the field, unless an earlier one has a problem too.
 */
export function Field({
  label,
  problem,
  reveals = true,
  consequence,
  keypad,
  before,
  after,
  onBlur,
  ...inputProps
}) {
  const { t } = useCopy();
  const input = useRef(null);
  const [focused, setFocused] = useState(false);
  const { addsColon, ...keypadProps } = KEYPADS[keypad] ?? {};
  const message = problem && t(problem.key, problem.values);

  useEffect(() => {
    if (message) announce([`${label}: ${message}`, consequence].filter(Boolean).join(' '));
  }, [label, message, consequence]);

  useEffect(() => {
    if (problem && reveals) reveal(input.current);
  }, [problem, reveals]);

  return (
    <View style={styles.field}>
      <ThemedText preset="detail">{label}</ThemedText>
      <View style={layout.row}>
        {before}
        <TextInput
          ref={input}
          editable={!use(ControlsHeld)}
          aria-label={label}
          aria-invalid={Boolean(problem)}
          style={[
            panel.sunken,
            typography.strong,
            styles.input,
            before && layout.centredText,
            problem && styles.wrong,
            focused && styles.focused,
          ]}
          placeholderTextColor={color.muted}
          keyboardAppearance="dark"
          returnKeyType="done"
          autoCorrect={false}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          {...keypadProps}
          {...inputProps}
        />
        {addsColon && focused && (
          <Tappable
            label={t('field.colon')}
            style={[panel.sunken, layout.centred]}
            onPress={() => inputProps.onChangeText(`${inputProps.value}:`)}
          >
            <ThemedText preset="heading">:</ThemedText>
          </Tappable>
        )}
        {after}
      </View>
      {message && (
        <ThemedText preset="detail" tint={color.danger}>
          {message}
        </ThemedText>
      )}
      {message && consequence && <ThemedText preset="detail">{consequence}</ThemedText>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: target.min,
    paddingHorizontal: space.md,
    borderColor: color.fieldBorder,
    fontFamily: typography.body.fontFamily,
  },
  wrong: { borderColor: color.danger },
  focused: { ...panel.focused, outlineWidth: 2, outlineOffset: 0 },
});
