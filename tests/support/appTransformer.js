// SWC, with each module left as a function that appModules.js can run for every launch.
const swc = require('@swc/jest');

// On the code's first line, so that its source map still holds.
const OPENING = `module.exports = require(${JSON.stringify(require.resolve('./appModules'))}).define(require, (exports, require) => {`;

exports.createTransformer = (options) => {
  const transformer = swc.createTransformer(options);
  return {
    getCacheKey: transformer.getCacheKey,
    process(...file) {
      const { code, map } = transformer.process(...file);
      return { code: `${OPENING}${code}\n});`, map };
    },
  };
};
