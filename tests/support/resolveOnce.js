// Jest looks a mapped name up on the disk at every require, and each launch requires the whole app again.
const resolve = require('@react-native/jest-preset/jest/resolver');

const resolved = new Map();

module.exports = (name, options) => {
  const key = [name, options.basedir, options.extensions, options.conditions].join('\n');
  if (!resolved.has(key)) resolved.set(key, resolve(name, options));
  return resolved.get(key);
};
