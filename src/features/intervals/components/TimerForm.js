import { nanoid } from 'nanoid/non-secure';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { ActionButton } from '@/shared/components/ActionButton';
import { Field } from '@/shared/components/Field';
import { useCopy } from '@/shared/copy';
import { announce } from '@/shared/services/announce';
import { accent, space, surface } from '@/shared/theme';
import { useTemplates } from '../services/templateStore';
import { readTimerForm, TIMER_RANGES } from '../utils/timerRules';

const TEST_IDS = { name: 'timer-name', workSec: 'timer-work', restSec: 'timer-rest', rounds: 'timer-rounds' };
const FIELDS = Object.keys(TEST_IDS);

const textsOf = (template) =>
  Object.fromEntries(FIELDS.map((field) => [field, String(template?.[field] ?? '')]));

/** Saves a new timer, or changes `template`. */
export function TimerForm({ template, onSaved }) {
  const { t } = useCopy();
  const [texts, setTexts] = useState(() => textsOf(template));
  const [problems, setProblems] = useState({});

  function save() {
    const others = useTemplates.getState().items.filter(({ id }) => id !== template?.id);
    const form = readTimerForm(
      texts,
      others.map(({ name }) => name),
    );
    setProblems(form.problems ?? {});
    if (form.problems) return;
    useTemplates.put({ id: template?.id ?? nanoid(12), ...form.values });
    setTexts(textsOf());
    Keyboard.dismiss();
    announce(t('timer.saved'));
    onSaved?.();
  }

  return (
    <View style={[surface.card, { gap: space.md }]}>
      {FIELDS.map((field) => (
        <Field
          key={field}
          testID={TEST_IDS[field]}
          label={t(`timer.${field}`, TIMER_RANGES[field])}
          inputMode={field === 'name' ? 'text' : 'numeric'}
          value={texts[field]}
          problem={problems[field]}
          onChangeText={(text) => {
            setTexts((typed) => ({ ...typed, [field]: text }));
            setProblems((shown) => ({ ...shown, [field]: undefined }));
          }}
        />
      ))}
      <ActionButton testID="timer-save" title={t('actions.save')} fill={accent.blue} onPress={save} />
    </View>
  );
}
