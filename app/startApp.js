import { loadAsync } from 'expo-font';
import { Platform } from 'react-native';
import { loadAppData } from '@/features/appData/services/appData';
import { followLanguage } from '@/features/profile/services/followLanguage';
import { followSessions } from '@/features/progress/services/followSessions';
import { checkStoredTally, readRecentHistory } from '@/features/progress/services/historyReading';
import { currentTally } from '@/features/progress/services/tallyStore';
import { followReminders } from '@/features/reminders/services/followReminders';
import { followRun } from '@/features/run/services/followRun';
import { followLockScreenButtons } from '@/features/run/services/lockScreenButtons';
import { useRun } from '@/features/run/services/runStore';
import { followWidget } from '@/features/widget/services/followWidget';
import { ICON_FONT } from '@/shared/components/Icon';
import { onForegroundChange } from '@/shared/services/foreground';
import { quietly } from '@/shared/services/problems';
import { refreshNotificationPermission } from '@/shared/services/scheduler/permission';
import { FONT_FILES } from '@/shared/theme';
import { becomeOnlyWriter } from '@/storage/writerLock';

function loadFonts() {
  const sources = Object.entries({ ...FONT_FILES, ...ICON_FONT });
  const loading = quietly('fonts', () =>
    loadAsync(Object.fromEntries(sources.map(([name, uri]) => [name, { uri, display: 'swap' }]))),
  );
  // A browser swaps the fonts in when they come; a phone would keep the system's.
  return Platform.OS === 'web' ? null : loading;
}

async function openStorage() {
  if (!(await becomeOnlyWriter())) return 'otherTab';
  return (await loadAppData()) ? 'ready' : 'newerData';
}

/** All that a run needs, with a screen or without. No history is part of it. */
async function openRun() {
  const status = await openStorage();
  followLanguage();
  if (useRun.getState().run) followRun();
  return status;
}

/** What the first screen needs. Resolves to 'ready', or to why the app must not run: 'newerData' or 'otherTab'. */
export async function openApp() {
  const opening = openRun();
  followLockScreenButtons(async () => (await opening) === 'ready');
  const fonts = loadFonts();
  const status = await opening;
  if (status === 'ready' && !useRun.getState().run) await readRecentHistory();
  await fonts;
  return status;
}

async function followEverything() {
  followRun();
  followSessions();
  refreshNotificationPermission();
  onForegroundChange((inForeground) => inForeground && refreshNotificationPermission());
  if (!currentTally()) await readRecentHistory();
  followReminders();
  followWidget();
  await checkStoredTally();
}

let following;

/** What can wait until the first screen is showing. Android shows a first screen for each new Activity. */
export const finishOpening = () => (following ??= followEverything());
