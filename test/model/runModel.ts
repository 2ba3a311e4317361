import fc from 'fast-check';
import {startTestServer, type TestServer} from '../support/server';
import {gatewaySteps} from './gatewaySteps';
import {assertInvariants} from './invariants';
import {listFinalStates} from './outcomes';
import {ownerSteps} from './ownerSteps';
import {playerSteps} from './playerSteps';
import {assertMoneyBalances, finishPendingWork} from './settlement';
import {createModelState, type ModelState} from './state';
import type {Step} from './step';
import {systemSteps} from './systemSteps';

/** Each run starts with an empty database and ends with a settlement. */
const STEPS_PER_RUN = 250;

const anySteps = fc.infiniteStream(
  fc.oneof(...playerSteps, ...ownerSteps, ...gatewaySteps, ...systemSteps),
  {noHistory: true},
);

interface ModelOptions {
  seed: number;
  stepCount: number;
  /** Runs on each new server before its first step. */
  prepareServer?(server: TestServer): void;
}

/** Returns the outcomes. A step that finds nothing to act on does not count. */
async function runSteps(state: ModelState, steps: Iterator<Step>) {
  const outcomes: string[] = [];
  const trace: string[] = [];
  try {
    while (outcomes.length < STEPS_PER_RUN) {
      const {name, input, run}: Step = steps.next().value;
      trace.push(`\n${name} ${JSON.stringify(input)}`);
      const outcome = await run(state);
      if (outcome) {
        trace.push(` -> ${outcome}`);
        outcomes.push(`${name}: ${outcome}`);
        assertInvariants(state);
      } else {
        trace.pop();
      }
    }
    await finishPendingWork(state);
    assertInvariants(state);
    await assertMoneyBalances(state);
  } catch (error) {
    throw new Error(`Steps:${trace.join('')}\n${error}`, {cause: error});
  }
  return [...outcomes, ...listFinalStates(state)];
}

/** Returns every outcome. Rejects, with the steps of the failing run, when an invariant does not hold. */
export async function runModel({seed, stepCount, prepareServer}: ModelOptions) {
  const outcomes: string[] = [];
  const property = fc.asyncProperty(anySteps, async steps => {
    const server = await startTestServer({isManual: true});
    try {
      prepareServer?.(server);
      outcomes.push(...(await runSteps(createModelState(server), steps)));
    } finally {
      await server.close();
    }
  });
  await fc.assert(property, {
    seed,
    numRuns: Math.ceil(stepCount / STEPS_PER_RUN),
    unbiased: true,
    endOnFailure: true,
    includeErrorInReport: true,
  });
  return outcomes;
}
