module.exports = {
  name: 'Kettlebell Timer',
  slug: 'kettlebell-workout-timer',
  version: require('./package.json').version,
  scheme: 'kettlebelltimer',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: '#0B0B0E',
  web: { bundler: 'metro', output: 'single' },
};
