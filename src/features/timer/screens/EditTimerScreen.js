import { useLeaveGuard } from '@/features/editor/hooks/useLeaveGuard';
import { Page } from '@/shared/components/Page';
import { useCopy } from '@/shared/copy';
import { TimerForm, useTimerForm } from '../components/TimerForm';

export function EditTimerScreen({ navigation, route }) {
  const { t } = useCopy();
  const { template } = route.params;
  const form = useTimerForm(template);
  const leave = useLeaveGuard(form.isChanged, route);
  return (
    <Page title={t('timer.edit')} hasFields onBack={navigation.goBack}>
      <TimerForm form={form} id={template.id} onSaved={leave} />
    </Page>
  );
}
