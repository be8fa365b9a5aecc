import { ScrollView, StyleSheet } from 'react-native';
import { guideMovementNamed, suggestedMovements } from '@/features/programme/utils/movementNames';
import { movementName } from '@/features/programme/utils/wording';
import { Choice } from '@/shared/components/Choices';
import { Field } from '@/shared/components/Field';
import { useCopy } from '@/shared/copy';
import { space } from '@/shared/theme';

/** A field for a movement's name, with those of the guide that it might mean under it. */
export function MovementField(fieldProps) {
  const { t } = useCopy();
  const { value, onChangeText } = fieldProps;
  const named = guideMovementNamed(value);
  return (
    <>
      <Field label={t('editor.movement')} selectTextOnFocus {...fieldProps} />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.suggestions}
      >
        {suggestedMovements(value).map((exerciseId) => {
          const name = movementName(t, { exerciseId });
          return (
            <Choice
              key={exerciseId}
              role="radio"
              title={name}
              chosen={exerciseId === named}
              style={styles.strip}
              onPress={() => onChangeText(name)}
            />
          );
        })}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({ strip: { flexGrow: 0 }, suggestions: { gap: space.xs } });
