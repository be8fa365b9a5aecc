import { Page } from '@/shared/components/Page';
import { useCopy } from '@/shared/copy';
import { TimerForm } from '../components/TimerForm';
import { useTemplates } from '../services/templateStore';

export function EditTimerScreen({ navigation, route }) {
  const { t } = useCopy();
  const template = useTemplates(({ items }) => items.find(({ id }) => id === route.params.templateId));
  return (
    <Page title={t('timer.edit')} hasFields onBack={navigation.goBack}>
      <TimerForm template={template} onSaved={navigation.goBack} />
    </Page>
  );
}
