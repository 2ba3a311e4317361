import * as z from 'zod';
import {createLineSchema, upiIdSchema} from '../../../domain/api/fields';
import {LIMITS} from '../../../domain/rules/limits';
import {fillBlankNames} from '../../../domain/rules/split';
import type {SplitDetails} from '../hooks/Split/useSplit';

const DEFAULT_PLAYER_COUNT = 10;

/** `names` always has the maximum length, so lowering `playerCount` loses no typed name. */
export const splitFormSchema = z.object({
  playerCount: z.int(),
  names: z.array(createLineSchema(LIMITS.maxNameLength)),
  upiId: upiIdSchema,
});
export type SplitFormValues = z.output<typeof splitFormSchema>;

/** Starts from the saved split, or else from what the organiser used last time. */
export function buildSplitFormValues({
  split,
  defaults,
}: SplitDetails): SplitFormValues {
  const names = split?.shares.map(share => share.name) ?? defaults.names;
  const placeholders = fillBlankNames(
    new Array<string>(LIMITS.maxSplitPlayers).fill(''),
    '',
  );
  return {
    playerCount: names.length || DEFAULT_PLAYER_COUNT,
    names: placeholders.map((placeholder, index) =>
      names[index] === placeholder ? '' : (names[index] ?? ''),
    ),
    upiId: split?.upiId ?? defaults.upiId ?? '',
  };
}
