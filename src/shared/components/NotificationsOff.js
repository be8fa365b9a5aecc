import { Linking } from 'react-native';
import { useCopy } from '../copy';
import { quietly } from '../services/problems';
import { Notice } from './Notice';

export function NotificationsOff({ message, onDismiss }) {
  const { t } = useCopy();
  const settings = {
    title: t('actions.openSettings'),
    onPress: () => quietly('settings', () => Linking.openSettings()),
  };
  const dismiss = onDismiss && { title: t('actions.ok'), onPress: onDismiss };
  return (
    <Notice
      message={message ?? t('notifications.off')}
      actions={dismiss ? [settings, dismiss] : [settings]}
    />
  );
}
