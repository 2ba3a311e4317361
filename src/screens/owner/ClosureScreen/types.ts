import type {ClosureImpact} from '../../../../domain/api/ownerCalendar';
import type {BlockTarget} from '../../../utils/helpers/blocks';

export interface Closure {
  target: BlockTarget;
  pitchName: string;
  impact: ClosureImpact;
}
