import withSplitWebScript from '../../plugins/withSplitWebScript';

const PATHS = Array.from({ length: 40 }, (_, id) => `/List/${id % 4 ? 'home' : 'lodash'}/${id}.js`);
const idOf = (path) => PATHS.indexOf(path);

const SCRIPT = {
  type: 'js',
  filename: 'index.js',
  metadata: { isAsync: false, modulePaths: PATHS.toReversed() },
  source: [
    'var __d = (factory, id) => ran.push(id);',
    ...PATHS.map((path) => `__d(function(){"${path}"},${idOf(path)},[]);`),
    'ran.push("start");',
  ].join('\n'),
};

async function exported(platform, artifacts) {
  const { serializer } = withSplitWebScript({
    serializer: { customSerializer: async () => ({ artifacts }) },
  });
  const options = { createModuleId: idOf, projectRoot: '/List' };
  return (await serializer.customSerializer('', [], { transformOptions: { platform } }, options)).artifacts;
}

test('the parts of the web’s script define each module once, and then start the app', async () => {
  const parts = await exported('web', [SCRIPT]);
  const ran = [];
  new Function('ran', parts.map(({ source }) => source).join('\n'))(ran);
  expect([ran.pop(), ran.sort((a, b) => a - b)]).toEqual(['start', PATHS.map(idOf)]);
  expect(new Set(parts.map(({ filename }) => filename)).size).toBe(9);
});

test('only what Home does not need is left to compile later, wherever the project lies', async () => {
  const [left, ...others] = (await exported('web', [SCRIPT])).filter(
    ({ source }) => !source.startsWith('//#'),
  );
  expect([left.source.match(/\/List[^"]+/g), others]).toEqual([
    PATHS.filter((path) => /lodash/.test(path)),
    [],
  ]);
});

test.each([
  ['a phone’s bundle', 'android', [SCRIPT]],
  ['a script with a source map', 'web', [SCRIPT, { type: 'map' }]],
])('%s stays whole', async (_, platform, files) => {
  expect(await exported(platform, files)).toEqual(files);
});
