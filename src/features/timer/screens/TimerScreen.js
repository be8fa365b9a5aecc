import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { TypeButtons } from '@/features/editor/components/TypeButtons';
import { useDrafts } from '@/features/editor/services/draftStore';
import { editNew } from '@/features/editor/services/openEditor';
import { shapeOf, totalOf } from '@/features/editor/utils/planWording';
import { STOPWATCH, TABATA, WARM_UP } from '@/features/programme/constants/workouts';
import { workoutName } from '@/features/programme/utils/wording';
import { accentOfWorkout } from '@/features/programme/utils/workoutFacts';
import { useOwnWorkouts } from '@/features/progress/hooks/useOwnWorkouts';
import { usePlannedWorkout } from '@/features/run/services/plannedWorkout';
import { startRun } from '@/features/run/services/runControl';
import { Disc } from '@/shared/components/Disc';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { Page } from '@/shared/components/Page';
import { Section } from '@/shared/components/Section';
import { ShortList } from '@/shared/components/ShortList';
import { Tappable } from '@/shared/components/Tappable';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { useNewestInView } from '@/shared/hooks/useNewestInView';
import { accent, panel, space, wash } from '@/shared/theme';
import { clockDuration } from '@/shared/utils/durations';
import { TemplateRow } from '../components/TemplateRow';
import { NewTimerForm } from '../components/TimerForm';

function OneTapTimer({ workout, icon, testID }) {
  const { t } = useCopy();
  const plan = usePlannedWorkout(workout);
  const tint = accentOfWorkout(workout);
  return (
    <Tappable
      testID={testID}
      style={[panel.plain, styles.tile, { backgroundColor: wash(tint) }]}
      onPress={() => startRun(plan)}
    >
      <Disc icon={icon} fill={tint} size={36} />
      <ThemedText preset="strong" centred maxFontSizeMultiplier={1} style={styles.name}>
        {workoutName(t, workout)}
      </ThemedText>
      <ThemedText preset="detail" centred>
        {totalOf(t, plan) || clockDuration(0)}
      </ThemedText>
    </Tappable>
  );
}

function Drafts() {
  const { t } = useCopy();
  const navigation = useNavigation();
  return useDrafts().items.map(({ slot, draft }) => (
    <ListRow
      key={slot}
      leading={<Icon name="edit-2" size={18} tint={accent.amber} />}
      title={draft.name.trim() || shapeOf(t, draft)}
      detail={t('editor.notSaved')}
      onPress={() => navigation.navigate('EditWorkout', { slot })}
    />
  ));
}

const renderTemplate = (template) => <TemplateRow key={template.id} template={template} />;

export function TimerScreen({ navigation }) {
  const { t } = useCopy();
  const templates = useOwnWorkouts();
  const scroll = useRef(null);
  useNewestInView(templates[0], () => scroll.current.scrollTo({ y: 0, animated: false }));

  return (
    <Page title={t('tabs.timer')} hasFields scrollRef={scroll}>
      <View style={styles.tiles}>
        <OneTapTimer testID="timer-tabata" workout={TABATA} icon="zap" />
        <OneTapTimer workout={WARM_UP} icon="sun" />
        <OneTapTimer testID="timer-stopwatch" workout={STOPWATCH} icon="watch" />
      </View>
      <Section title={t('timer.yours')}>
        {templates.length === 0 && <ThemedText preset="detail">{t('timer.none')}</ThemedText>}
        <ShortList items={templates} renderItem={renderTemplate} />
        <Drafts />
      </Section>
      <Section title={t('editor.build')}>
        <TypeButtons onChoose={(type) => editNew(navigation, type)} />
      </Section>
      <Section title={t('timer.new')}>
        <NewTimerForm />
      </Section>
    </Page>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: space.sm },
  tile: { flex: 1, alignItems: 'center', gap: space.xs, paddingVertical: 12 },
  name: { fontSize: 14 },
});
