import type {Block} from '../../../domain/api/ownerCalendar';
import {toIsoRange, type Interval} from '../../../domain/rules/time';

export interface CounterBooking extends Block {
  pitchId: string;
  counter: NonNullable<Block['counter']>;
}

/** The time that a request blocks. Without `pitchId` it covers every pitch. */
export interface BlockTarget {
  start: string;
  end: string;
  pitchId?: string;
}

export function isCounterBooking(block: Block): block is CounterBooking {
  return block.counter !== null;
}

export function getAmountDue({counter}: CounterBooking): number {
  return counter.amount - counter.paidAmount;
}

export function toBlockTarget(
  interval: Interval & {pitchId?: string},
): BlockTarget {
  return {...toIsoRange(interval), pitchId: interval.pitchId};
}
