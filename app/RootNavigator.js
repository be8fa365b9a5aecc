import { DarkTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { StorageWarning } from '@/features/appData/components/StorageWarning';
import { feelTap } from '@/features/cues/services/cuePlayback';
import { SetupScreen } from '@/features/profile/screens/SetupScreen';
import { useProfile } from '@/features/profile/services/profileStore';
import { useRun } from '@/features/run/services/runStore';
import { useOpenResults } from '@/features/sessions/services/openResults';
import { DialogHost } from '@/shared/components/DialogHost';
import { TapFeedback } from '@/shared/components/Tappable';
import { color } from '@/shared/theme';
import { useIsUnreadable } from '@/storage/health';
import { KEY } from '@/storage/keyRegistry';
import { lazyScreen } from './lazyScreen';
import { modalOptions, pageOptions } from './stackOptions';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const RunRoute = lazyScreen('RunRoute');
const Weights = lazyScreen('WeightsScreen');

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: color.ground, card: color.card } };

// The player has its own place for the warning.
const screenLayout = ({ route, children }) => (
  <TapFeedback value={feelTap}>
    <DialogHost>{route.name === 'Run' ? children : <StorageWarning>{children}</StorageWarning>}</DialogHost>
  </TapFeedback>
);

function goHome(navigation) {
  const [{ name }] = navigation.getRootState().routes;
  navigation.navigate(name, name === 'Tabs' ? { screen: 'Home' } : undefined, { pop: true });
}

export function RootNavigator() {
  const navigation = useNavigationContainerRef();
  const onboarded = useProfile((profile) => profile.onboarded);
  // A profile that cannot be read is not a new trainee.
  const profileUnknown = useIsUnreadable(KEY.profile);
  const base = onboarded || profileUnknown ? 'Tabs' : 'Setup';
  const resultsId = useOpenResults(({ sessionId }) => sessionId);
  // The run's id, then 'results', then null.
  const running = useRun(({ run }) => run?.sessionId) ?? (resultsId && 'results');
  const [initialState] = useState(() =>
    running ? { routes: [{ name: base }, { name: 'Run' }] } : undefined,
  );

  // The modal is open exactly while there is a run or its results, so a tapped cue lands in the player.
  useEffect(() => {
    if (!navigation.isReady()) return;
    const modalOpen = navigation.getCurrentRoute().name === 'Run';
    if (running && !modalOpen) navigation.navigate('Run');
    if (!running && modalOpen) goHome(navigation);
  }, [running, navigation]);

  // The widget's link is the only one that the app has.
  useEffect(() => {
    const subscription = Linking.addEventListener('url', () => !running && goHome(navigation));
    return () => subscription.remove();
  }, [running, navigation]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={THEME}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={pageOptions} screenLayout={screenLayout}>
        {base === 'Tabs' ? (
          <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
        ) : (
          <>
            <Stack.Screen name="Setup" getComponent={() => SetupScreen} />
            <Stack.Screen name="Weights" component={Weights} />
          </>
        )}
        <Stack.Screen name="Run" component={RunRoute} options={modalOptions} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
