import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { EDITABLE_TYPES } from '@/features/editor/utils/ownWorkouts';
import { describeTimer } from '@/features/editor/utils/planWording';
import { TABATA, WARM_UP } from '@/features/programme/constants/workouts';
import { takeUnseenTemplate, useTemplates } from '@/features/programme/services/templateStore';
import { usePlannedWorkout } from '@/features/run/services/plannedWorkout';
import { startRun } from '@/features/run/services/runControl';
import { AccentCard } from '@/shared/components/AccentCard';
import { ActionButton } from '@/shared/components/ActionButton';
import { ListPage } from '@/shared/components/ListPage';
import { Section } from '@/shared/components/Section';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { accent, layout, space } from '@/shared/theme';
import { TemplateRow } from '../components/TemplateRow';
import { NewTimerForm } from '../components/TimerForm';

function OneTapTimer({ workout, ...cardProps }) {
  const { t } = useCopy();
  const plan = usePlannedWorkout(workout);
  return (
    <AccentCard
      tint={accent[workout.accent]}
      title={t(`workouts.${workout.id}`)}
      detail={describeTimer(t, plan)}
      trailingIcon="play"
      onPress={() => startRun(plan)}
      {...cardProps}
    />
  );
}

const renderTemplate = ({ item }) => <TemplateRow template={item} />;

export function TimerScreen({ navigation }) {
  const { t } = useCopy();
  const templates = useTemplates(({ items }) => items);
  const list = useRef(null);

  function showNewest(_, height) {
    if (height > 0 && takeUnseenTemplate()) list.current.scrollToOffset({ offset: height, animated: false });
  }

  return (
    <ListPage
      ref={list}
      onContentSizeChange={showNewest}
      title={t('tabs.timer')}
      hasFields
      data={templates}
      renderItem={renderTemplate}
    >
      <Section title={t('timer.oneTap')}>
        <OneTapTimer testID="timer-tabata" workout={TABATA} icon="zap" />
        <OneTapTimer workout={WARM_UP} icon="sun" />
      </Section>
      <Section title={t('timer.new')}>
        <NewTimerForm />
      </Section>
      <Section title={t('editor.build')}>
        <View style={layout.row}>
          {EDITABLE_TYPES.map((type) => (
            <ActionButton
              key={type}
              title={t(`editor.types.${type}`)}
              style={styles.type}
              onPress={() =>
                navigation.navigate('EditWorkout', { template: { sections: [{ type, steps: [] }] } })
              }
            />
          ))}
        </View>
      </Section>
      <Section title={t('timer.yours')}>
        {templates.length === 0 && <ThemedText preset="detail">{t('timer.none')}</ThemedText>}
      </Section>
    </ListPage>
  );
}

const styles = StyleSheet.create({ type: { flex: 1, paddingHorizontal: space.xs } });
