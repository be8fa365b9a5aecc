// Runs every check. Lanes run side by side, and the scripts of a lane one after another.
const { exec } = require('node:child_process');

// Hermes has no compiler for Linux on Arm.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

const LANES = [
  ['test:unit -- --maxWorkers 3'],
  ['build:web -- --max-workers 2', 'test:browser -- --maxWorkers 3'],
  [`build:phones -- --max-workers 2${hasHermesCompiler ? '' : ' --no-bytecode'}`],
  ['lint', 'test:native'],
];

function run(script) {
  const startedAt = performance.now();
  return new Promise((resolve) => {
    exec(`npm run ${script} 2>&1`, { maxBuffer: Infinity }, (error, output) => {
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

Promise.all(LANES.map(runLane)).then((lanes) => {
  for (const { failed, name, seconds } of lanes.flat())
    console.log(`${failed ? 'FAILED' : 'passed'}  ${name} (${seconds} s)`);
});
