import type {OwnerTurf} from '../../../../domain/api/ownerTurfs';
import type {PitchInterval} from '../../../utils/helpers/blocks';

/** The props of a sheet that stores something for the selected slots. */
export interface SelectionSheetProps {
  isOpen: boolean;
  turf: OwnerTurf;
  selection: PitchInterval;
  pitchName: string;
  onClose(): void;
  onDone(): void;
}
