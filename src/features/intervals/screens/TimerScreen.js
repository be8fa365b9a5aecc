import { TABATA, WARM_UP } from '@/features/programme/constants/workouts';
import { usePlannedWorkout } from '@/features/run/hooks/usePlannedWorkout';
import { startRun } from '@/features/run/services/runControl';
import { AccentCard } from '@/shared/components/AccentCard';
import { Page } from '@/shared/components/Page';
import { Section } from '@/shared/components/Section';
import { Words } from '@/shared/components/Words';
import { useCopy } from '@/shared/copy';
import { accent } from '@/shared/theme';
import { TemplateRow } from '../components/TemplateRow';
import { NewTimerForm } from '../components/TimerForm';
import { useTemplates } from '../services/templateStore';
import { describeTimer } from '../utils/timerWording';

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

export function TimerScreen() {
  const { t } = useCopy();
  const templates = useTemplates(({ items }) => items);
  return (
    <Page title={t('tabs.timer')} hasFields>
      <Section title={t('timer.oneTap')}>
        <OneTapTimer testID="timer-tabata" workout={TABATA} icon="zap" />
        <OneTapTimer workout={WARM_UP} icon="sun" />
      </Section>
      <Section title={t('timer.yours')}>
        {templates.length === 0 && <Words preset="detail">{t('timer.none')}</Words>}
        {templates.map((template) => (
          <TemplateRow key={template.id} template={template} />
        ))}
      </Section>
      <Section title={t('timer.new')}>
        <NewTimerForm />
      </Section>
    </Page>
  );
}
