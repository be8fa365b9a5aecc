const { withGradleProperties } = require('expo/config-plugins');

// AsyncStorage stops at 6 MB on Android, and history is never trimmed.
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults.push({ type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '256' });
    return mod;
  });
