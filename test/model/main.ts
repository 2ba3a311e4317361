// The long model run: `npm run test:model -- --seed 7 --steps 100000`.
import assert from 'node:assert/strict';
import {fork} from 'node:child_process';
import {once} from 'node:events';
import {program} from 'commander';
import {z} from 'zod';
import {createArgumentParser} from '../../server/cli/arguments';
import {formatTable} from '../../server/cli/output';
import {listMissingOutcomes} from './outcomes';

/** Fixed, so that a seed generates the same steps on every machine. */
const PROCESS_COUNT = 4;

const parseCount = createArgumentParser(
  z.coerce.number().int().positive(),
  'a positive integer',
);

async function runWorker(seed: number, stepCount: number) {
  const worker = fork(require.resolve('./worker'), [
    String(seed),
    String(stepCount),
  ]);
  let outcomes: string[] = [];
  worker.on('message', (message: string[]) => (outcomes = message));
  const [exitCode] = await once(worker, 'close');
  return {exitCode, outcomes};
}

async function reportModelRun({seed, steps}: {seed: number; steps: number}) {
  const results = await Promise.all(
    Array.from({length: PROCESS_COUNT}, (_, index) =>
      runWorker(seed * PROCESS_COUNT + index, steps / PROCESS_COUNT),
    ),
  );
  assert.ok(
    results.every(({exitCode}) => exitCode === 0),
    `The model failed with --seed ${seed}`,
  );
  const outcomes = results.flatMap(result => result.outcomes);
  const rows = [...new Set(outcomes)].sort().map(outcome => ({
    Count: outcomes.filter(other => other === outcome).length,
    Outcome: outcome,
  }));
  console.log(formatTable(rows, 'No steps ran.').join('\n'));
  assert.deepEqual(listMissingOutcomes(outcomes), []);
  console.log(
    `\nSeed ${seed}: every invariant held for ${steps} steps, in ${process.uptime().toFixed(0)} s.`,
  );
}

program
  .option('--seed <integer>', 'seed of the generated steps', parseCount, 1)
  .option('--steps <count>', 'number of steps', parseCount, 100_000)
  .action(reportModelRun)
  .parseAsync();
