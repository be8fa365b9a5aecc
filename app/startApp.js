import { loadAsync } from 'expo-font';
import { Platform } from 'react-native';
import { loadAppData } from '@/features/appData/services/appData';
import { followLanguage } from '@/features/profile/services/followLanguage';
import { followSessions } from '@/features/progress/services/followSessions';
import { followReminders } from '@/features/reminders/services/followReminders';
import { followRun } from '@/features/run/services/followRun';
import { followLockScreenButtons } from '@/features/run/services/lockScreenButtons';
import { followWidget } from '@/features/widget/services/followWidget';
import { ICON_FONT } from '@/shared/components/Icon';
import { onForegroundChange } from '@/shared/services/foreground';
import { quietly } from '@/shared/services/problems';
import { refreshNotificationPermission } from '@/shared/services/scheduler/permission';
import { FONT_FILES } from '@/shared/theme';

function loadFonts() {
  const sources = Object.entries({ ...FONT_FILES, ...ICON_FONT });
  const loading = quietly('fonts', () =>
    loadAsync(Object.fromEntries(sources.map(([name, uri]) => [name, { uri, display: 'swap' }]))),
  );
  // A browser swaps the fonts in when they come; a phone would keep the system's.
  return Platform.OS === 'web' ? null : loading;
}

async function openRun() {
  const isReadable = await loadAppData();
  followLanguage();
  if (isReadable) followRun();
  return isReadable;
}

/** What the first screen needs. Resolves to 'ready', or to 'newerData' if this release must not run. */
export async function openApp() {
  const runLoaded = openRun();
  followLockScreenButtons(runLoaded);
  const [isReadable] = await Promise.all([runLoaded, loadFonts()]);
  return isReadable ? 'ready' : 'newerData';
}

/** What can wait until the first screen is showing. */
export function finishOpening() {
  followSessions();
  followReminders();
  followWidget();
  refreshNotificationPermission();
  onForegroundChange((inForeground) => inForeground && refreshNotificationPermission());
}
