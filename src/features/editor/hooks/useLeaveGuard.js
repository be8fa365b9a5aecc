import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { useCopy } from '@/shared/copy';
import { useDialog } from '@/shared/hooks/useDialog';

/** Asks before the screen is left while `isChanged`. Returns a function that leaves it unasked. */
export function useLeaveGuard(isChanged, route, onDiscard) {
  const { t } = useCopy();
  const dialog = useDialog();
  const navigation = useNavigation();
  const mayLeave = useRef(false);

  usePreventRemove(isChanged, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (mayLeave.current) return leave();
    return dialog.show(
      <ConfirmDialog
        title={t('editor.leaveQuestion')}
        confirmTitle={t('editor.leave')}
        cancelTitle={t('editor.keepEditing')}
        deletes
        onConfirm={() => {
          onDiscard?.();
          leave();
        }}
        onDismiss={() => {
          dialog.close();
          // Otherwise it would lie in wait under its tab.
          if (!navigation.isFocused()) leave();
        }}
        // It may have been left by way of another tab.
        onCancel={() => navigation.navigate(route.name, route.params)}
      />,
    );
  });

  return () => {
    mayLeave.current = true;
    navigation.goBack();
  };
}
