import type {CounterBooking} from '../../../utils/helpers/blocks';

export interface StepProps {
  booking: CounterBooking;
  onDone(): void;
  /** Reports whether leaving the step would lose input. */
  onDirtyChange?(isDirty: boolean): void;
}
