// Runs every check. Lanes run side by side, and the scripts of a lane one after another.
const { exec } = require('node:child_process');
const { constants, setPriority } = require('node:os');

// Hermes has no compiler for Linux on Arm.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

const LANES = [
  ['build:web -- --max-workers 2', 'test:browser -- --maxWorkers 3'],
  [`build:phones -- --max-workers 2${hasHermesCompiler ? '' : ' --no-bytecode'}`],
  ['lint', 'test:native'],
];

// Babel and React make much short-lived garbage.
const env = { ...process.env, NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --max-semi-space-size=64` };

function run(script) {
  const startedAt = performance.now();
  return new Promise((resolve) => {
    exec(`npm run ${script} 2>&1`, { env, maxBuffer: Infinity }, (error, output) => {
      const seconds = Math.round((performance.now() - startedAt) / 1000);
      console.log(output);
      if (error) process.exitCode = 1;
      resolve({ failed: Boolean(error), name: script.split(' ')[0], seconds });
    });
  });
}

async function runLane([script, ...later]) {
  if (!script) return [];
  const result = await run(script);
  return [result, ...(result.failed ? [] : await runLane(later))];
}

const lanes = LANES.map(runLane);
// The unit tests can use every core, so they take what the others leave, and none is idle at the end.
setPriority(constants.priority.PRIORITY_LOW);
lanes.push(runLane(['test:unit']));

Promise.all(lanes).then((results) => {
  for (const { failed, name, seconds } of results.flat())
    console.log(`${failed ? 'FAILED' : 'passed'}  ${name} (${seconds} s)`);
  console.log(`${Math.round(process.uptime())} s in all`);
});
