import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Page } from '@/shared/components/Page';
import { Words } from '@/shared/components/Words';
import { useCopy } from '@/shared/copy';
import { PlatformFrame } from './PlatformFrame';
import { RootNavigator } from './RootNavigator';
import { finishOpening, openApp } from './startApp';

// The web measures its insets only after a first render, and they are nearly always zero.
const NO_INSETS = {
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
  frame: { x: 0, y: 0, width: 0, height: 0 },
};

// Storage is read while React starts.
const opening = openApp();

function NewerData() {
  const { t } = useCopy();
  return (
    <Page fullScreen>
      <Words preset="pageTitle">{t('storage.newerTitle')}</Words>
      <Words>{t('storage.newer')}</Words>
    </Page>
  );
}

export function App() {
  const [status, setStatus] = useState('opening');

  useEffect(() => {
    opening.then(setStatus);
  }, []);

  useEffect(() => {
    // A timeout set in a frame runs after that frame is painted.
    if (status === 'ready') requestAnimationFrame(() => setTimeout(finishOpening, 0));
  }, [status]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics ?? NO_INSETS}>
      <PlatformFrame>
        <StatusBar style="light" />
        {status === 'ready' && <RootNavigator />}
        {status === 'newerData' && <NewerData />}
      </PlatformFrame>
    </SafeAreaProvider>
  );
}
