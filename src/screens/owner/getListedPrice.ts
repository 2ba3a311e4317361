import type {OwnerTurf} from '../../../domain/api/ownerTurfs';
import {calculateListedPrice} from '../../../domain/rules/counter';
import type {PitchRun} from '../../../domain/rules/selection';

/** 0 without `sport`, as on a draft turf that offers none. */
export function getListedPrice(
  turf: OwnerTurf,
  sport: string | undefined,
  run: PitchRun,
): number {
  return sport ? calculateListedPrice(turf, sport, run.pitchId, run) : 0;
}
