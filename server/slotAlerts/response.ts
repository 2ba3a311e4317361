import type {SlotAlert} from '../../domain/api/slotAlerts';
import {toIso} from '../../domain/rules/time';
import type {SlotAlertRecord} from './queries';

export function toSlotAlertResponse({
  id,
  turfId,
  turfName,
  sport,
  start,
  end,
  createdAt,
}: SlotAlertRecord): SlotAlert {
  return {
    id,
    turfId,
    turfName,
    sport,
    start: toIso(start),
    end: toIso(end),
    createdAt: toIso(createdAt),
  };
}
