import type {CounterBooking} from '../../../utils/helpers/blocks';

export interface StepProps {
  booking: CounterBooking;
  onDone(): void;
}
