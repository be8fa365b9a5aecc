import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { afterPaint } from '@/shared/services/afterPaint';
import { useFirstScreenShown } from '@/shared/services/firstScreen';
import { logProblem } from '@/shared/services/problems';
import { takeOverWriting } from '@/storage/writerLock';
import { PlatformFrame } from './PlatformFrame';
import { RootNavigator } from './RootNavigator';
import { finishOpening, openApp } from './startApp';
import { Crashed, needingRestart, NewerData, OtherTab } from './StoppedPages';

// The web measures its insets only after a first render, and they are nearly always zero.
const NO_INSETS = {
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
  frame: { x: 0, y: 0, width: 0, height: 0 },
};

// Storage is read while React starts.
const opening = openApp().catch(needingRestart);

// Naming them here also runs their code during that wait.
const PAGES = { ready: RootNavigator, newerData: NewerData, otherTab: OtherTab };

function Opened({ status, onTakeOver }) {
  if (status instanceof Error) throw status;
  const FirstPage = PAGES[status];
  return FirstPage ? <FirstPage onTakeOver={onTakeOver} /> : null;
}

function afterFirstPaint() {
  useFirstScreenShown.setState(true);
  finishOpening();
}

export function App() {
  const [status, setStatus] = useState('opening');

  useEffect(() => {
    opening.then(setStatus);
  }, []);

  useEffect(() => {
    if (status === 'ready') afterPaint(afterFirstPaint);
  }, [status]);

  function takeOver() {
    setStatus('opening');
    takeOverWriting().then(openApp).catch(needingRestart).then(setStatus);
  }

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics ?? NO_INSETS}>
      <PlatformFrame>
        <StatusBar style="light" />
        <ErrorBoundary FallbackComponent={Crashed} onError={(error) => logProblem('crash', error)}>
          <Opened status={status} onTakeOver={takeOver} />
        </ErrorBoundary>
      </PlatformFrame>
    </SafeAreaProvider>
  );
}
