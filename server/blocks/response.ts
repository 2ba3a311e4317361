import type {Block} from '../../domain/api/ownerCalendar';
import {toIso, toIsoRange} from '../../domain/rules/time';
import type {BlockRecord} from './queries';

function toCounterResponse(block: BlockRecord): Block['counter'] {
  if (block.customerName === null) {
    return null;
  }
  return {
    customerName: block.customerName,
    customerPhone: block.customerPhone,
    sport: block.sport,
    amount: block.amount,
    paidAmount: block.paidAmount,
    paidMethod: block.paidMethod,
    seriesId: block.isRepeated ? block.seriesId : null,
  };
}

function toClosureResponse({
  isRepeated,
  closureStart: start,
  closureEnd: end,
}: BlockRecord): Block['closure'] {
  return isRepeated && start !== null && end !== null
    ? toIsoRange({start, end})
    : null;
}

export function toBlockResponse(block: BlockRecord): Block {
  return {
    id: block.id,
    turfId: block.turfId,
    pitchId: block.pitchId,
    pitchName: block.pitchName,
    start: toIso(block.start),
    end: toIso(block.end),
    reason: block.reason,
    counter: toCounterResponse(block),
    closure: toClosureResponse(block),
  };
}
