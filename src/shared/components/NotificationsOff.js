import { Linking } from 'react-native';
import { useCopy } from '../copy';
import { quietly } from '../services/problems';
import { Notice } from './Notice';

export const openSettingsAction = (t) => ({
  title: t('actions.openSettings'),
  onPress: () => quietly('settings', () => Linking.openSettings()),
});

export function NotificationsOff({ message }) {
  const { t } = useCopy();
  return <Notice message={message ?? t('notifications.off')} actions={[openSettingsAction(t)]} />;
}
