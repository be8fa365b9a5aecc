import { Platform } from 'react-native';
import identity from '../../../../appIdentity.json';

export function writeWidget(json) {
  // Importing the module throws wherever its native half is absent, so it is not done at the top.
  const { setWidgetData } = require('@bittingz/expo-widgets');
  return Platform.OS === 'android' ? setWidgetData(json, identity.bundleId) : setWidgetData(json);
}
