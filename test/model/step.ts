import fc from 'fast-check';
import {
  DAY_MS,
  getDayStart,
  HOUR_MS,
  toIsoRange,
} from '../../domain/rules/time';
import {PLAYER_COUNT, VENUES, type ModelState} from './state';

export interface Step {
  name: string;
  input: object;
  /** Resolves to the outcome, or to undefined when the state has nothing for the step to act on. */
  run(state: ModelState): Promise<string | undefined>;
}

export function defineStep<Input extends object>(
  name: string,
  weight: number,
  fields: {[Field in keyof Input]: fc.Arbitrary<Input[Field]>},
  run: (state: ModelState, input: Input) => Promise<string | undefined>,
): fc.WeightedArbitrary<Step> {
  return {
    weight,
    arbitrary: fc.record(fields).map(input => ({
      name,
      input,
      run: state => run(state, input as Input),
    })),
  };
}

export const anyPlayerIndex = fc.nat(PLAYER_COUNT - 1);
export const anyOwnerIndex = fc.nat(VENUES.length - 1);
export const anyRecentIndex = fc.nat(3);

/** Few distinct times, on both sides of midnight, so that requests collide. */
export const anyRun = fc.record({
  dayOffset: fc.constantFrom(0, 1, 2, 2, 2, 20),
  startHour: fc.constantFrom(21, 21.5, 22, 22.5, 23, 23.5, 24, 24.5),
  hourCount: fc.constantFrom<number>(0.5, 1, 1, 1.5),
  pitchId: fc.constantFrom(undefined, undefined, undefined, 'north', 'south'),
});

export type Run =
  typeof anyRun extends fc.Arbitrary<infer Value> ? Value : never;

/** The request fields of `run`. Only a venue with named pitches takes `pitchId`. */
export function buildRunFields(
  {server}: ModelState,
  ownerIndex: number,
  run: Run,
) {
  const start =
    getDayStart(server.clock.now()) +
    run.dayOffset * DAY_MS +
    run.startHour * HOUR_MS;
  return {
    ...toIsoRange({start, end: start + run.hourCount * HOUR_MS}),
    pitchId: 'pitches' in VENUES[ownerIndex]! ? run.pitchId : undefined,
  };
}

/** Counts `recentIndex` from the end of `items`, wrapping around. */
export function pickRecent<Item>(items: Item[], recentIndex: number) {
  return items.at(-1 - (recentIndex % items.length));
}
