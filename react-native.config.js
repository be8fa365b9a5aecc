// On iOS this library would take the notification delegate from expo-notifications.
module.exports = { dependencies: { 'react-native-notify-kit': { platforms: { ios: null } } } };
