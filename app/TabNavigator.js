import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { pageOptions } from './stackOptions';
import { TabBar } from './TabBar';
import { TABS } from './tabs';

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

function TabPages({ route }) {
  return (
    <Stack.Navigator screenOptions={pageOptions}>
      {Object.entries(TABS[route.name].pages).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

const renderTabBar = (props) => <TabBar {...props} />;

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false, popToTopOnBlur: true }} tabBar={renderTabBar}>
      {Object.keys(TABS).map((name) => (
        <Tab.Screen key={name} name={name} component={TabPages} />
      ))}
    </Tab.Navigator>
  );
}
