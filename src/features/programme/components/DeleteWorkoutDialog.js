import { useTemplates } from '@/features/programme/services/templateStore';
import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { useCopy } from '@/shared/copy';

export function DeleteWorkoutDialog({ workout, onDelete = useTemplates.remove }) {
  const { t } = useCopy();
  return (
    <ConfirmDialog
      deletes
      title={t('timer.deleteQuestion')}
      message={workout.name}
      confirmTitle={t('actions.delete')}
      onConfirm={() => onDelete(workout.id)}
    />
  );
}
