import type {OwnerTurf} from '../../../../domain/api/ownerTurfs';
import type {PitchRun} from '../../../../domain/rules/selection';

/** The props of a sheet that stores something for the selected slots. */
export interface SelectionSheetProps {
  isOpen: boolean;
  turf: OwnerTurf;
  selection: PitchRun;
  pitchName: string;
  onClose(): void;
  onDone(): void;
}
