// Each launch runs the app's own modules afresh, over libraries that load once a test file.
// `jest.resetModules` would read and load them all again, which took a third of the tests' time.

// What Jest holds for one of the app's modules → how to run it.
const definitions = new WeakMap();

/** One process's modules. Gives what a `require` returned as it is in there, where `doubles` replace libraries. */
export function createModules(doubles) {
  const loaded = new Map();
  return function instanceOf(required) {
    const definition = definitions.get(required);
    if (!definition) return required;
    if (!loaded.has(required)) {
      loaded.set(required, {});
      definition.run(loaded.get(required), (name) => doubles[name] ?? instanceOf(definition.require(name)));
    }
    return loaded.get(required);
  };
}

const inTheTest = createModules({});

/** appTransformer.js wraps each module in a call of this. What a test imports belongs to no launch. */
export function define(jestRequire, run) {
  const required = {};
  const module = new Proxy(
    {},
    {
      get: (_, name) => inTheTest(module)[name],
      ownKeys: () => Object.keys(inTheTest(module)),
      getOwnPropertyDescriptor: () => ({ enumerable: true, configurable: true }),
    },
  );
  definitions.set(module, { run, require: (name) => (required[name] ??= jestRequire(name)) });
  return module;
}
