// Nearly every module needs the first two as it loads, and Expo's set the app up.
const NEEDED_AT_ONCE = /^(react$|react\/|@babel\/runtime\/|expo$|expo-asset$)/;
// These are imported by name, which Metro's inlineRequires defers with less code.
const INLINED = /^@\/|^valibot|^zustand|^@react-navigation|\.js$/;

// Modules run when first used, so a launch pays only for the first screen. On the web that goes for a
// library's own default imports too, or React Native Web's Animated would load every kind of list.
const options = {
  lazyImports: true,
  web: { lazyImports: (name) => !NEEDED_AT_ONCE.test(name) && !INLINED.test(name) },
};

module.exports = (api) => {
  api.cache(true);
  return { presets: [['babel-preset-expo', options]] };
};
