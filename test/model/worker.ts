// One process of the long model run.
import {runModel} from './runModel';

const [seed, stepCount] = process.argv.slice(2).map(Number) as [number, number];

runModel({seed, stepCount}).then(outcomes => process.send?.(outcomes));
