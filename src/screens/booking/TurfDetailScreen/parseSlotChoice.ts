import {dateSchema, intervalSchema} from '../../../../domain/api/fields';
import type {StackParams} from '../../../models/navigation';
import type {SlotChoice} from '../hooks/useSlotPicker';

/** `params` can come from a link, so each invalid value is replaced by its default. */
export function parseSlotChoice(
  {sport, date, start, end}: StackParams['TurfDetail'],
  offeredSports: string[],
): SlotChoice {
  return {
    sport: offeredSports.find(code => code === sport) ?? offeredSports[0] ?? '',
    // Absent values skip the schemas, because a failed parse is slow.
    date: date ? dateSchema.safeParse(date).data : undefined,
    run: start ? (intervalSchema.safeParse({start, end}).data ?? null) : null,
  };
}
