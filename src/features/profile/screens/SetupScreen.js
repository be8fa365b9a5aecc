import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { ActionButton } from '@/shared/components/ActionButton';
import { Field } from '@/shared/components/Field';
import { ListRow } from '@/shared/components/ListRow';
import { Page } from '@/shared/components/Page';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { useBackButton } from '@/shared/hooks/useBackButton';
import { accent, color, layout } from '@/shared/theme';
import { readWeight } from '@/shared/utils/typedInput';
import { ProfileChoice, WeeklyGoalControl } from '../components/ProfileChoices';
import { BELL_KG } from '../constants/choices';
import { changeProfile, DEFAULT_SETUP } from '../services/profileStore';

const STEPS = ['goal', 'level', 'week'];

const finishSetup = (setup) => changeProfile({ ...setup, onboarded: true });

export function SetupScreen({ navigation }) {
  const { t } = useCopy();
  const [stepIndex, setStepIndex] = useState(0);
  const [setup, setSetup] = useState(DEFAULT_SETUP);
  const [weight, setWeight] = useState({ text: String(DEFAULT_SETUP.kbWeightKg) });
  const step = STEPS[stepIndex];
  const isLast = stepIndex === STEPS.length - 1;
  const change = (changes) => setSetup({ ...setup, ...changes });
  const stepBack = () => setStepIndex(stepIndex - 1);
  useBackButton(stepBack, useIsFocused() && stepIndex > 0);

  function finish() {
    const { value, problem } = readWeight(weight.text, BELL_KG);
    if (problem) setWeight({ ...weight, problem });
    else finishSetup({ ...setup, kbWeightKg: value });
  }

  const skip = () =>
    finishSetup({ ...setup, kbWeightKg: readWeight(weight.text, BELL_KG).value ?? setup.kbWeightKg });

  const footer = (
    <View style={layout.row}>
      {stepIndex > 0 && <ActionButton title={t('actions.back')} onPress={stepBack} />}
      <ActionButton
        title={t(isLast ? 'setup.finish' : 'setup.next')}
        fill={accent.red}
        style={layout.fill}
        onPress={isLast ? finish : () => setStepIndex(stepIndex + 1)}
      />
    </View>
  );

  return (
    <Page fullScreen hasFields footer={footer}>
      <View style={layout.row}>
        <ThemedText preset="caps" style={layout.fill}>
          {t('setup.step', { current: stepIndex + 1, total: STEPS.length })}
        </ThemedText>
        <ActionButton testID="onboarding-skip" title={t('setup.skip')} onPress={skip} />
      </View>
      <ProgressBar fraction={(stepIndex + 1) / STEPS.length} tint={accent.red} />
      <ThemedText preset="pageTitle">{t(`setup.${step}Title`)}</ThemedText>
      {isLast ? (
        <>
          <ThemedText tint={color.muted}>{t('setup.weekWhy')}</ThemedText>
          <WeeklyGoalControl profile={setup} onChange={change} />
          <Field
            label={t('you.bellWeight')}
            keypad="withUnit"
            value={weight.text}
            problem={weight.problem}
            onChangeText={(text) => setWeight({ text })}
          />
          <ListRow title={t('setup.whichWeight')} onPress={() => navigation.navigate('Weights')} />
        </>
      ) : (
        <ProfileChoice field={step} explained profile={setup} onChange={change} />
      )}
    </Page>
  );
}
