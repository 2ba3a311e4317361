import {useState} from 'react';
import type {OwnerTurf} from '../../../../../domain/api/ownerTurfs';
import {
  getGridInstant,
  listPitchSports,
} from '../../../../../domain/rules/counter';
import {
  parsePitchRun,
  type PitchRun,
} from '../../../../../domain/rules/selection';
import {getGridDayStart} from '../../../../../domain/rules/slots';
import {
  getDurationMinutes,
  MINUTE_MS,
  toIstClock,
  toIstDate,
} from '../../../../../domain/rules/time';
import type {CounterBooking} from '../../../../utils/helpers/blocks';
import {getListedPrice} from '../../getListedPrice';

interface MoveValues {
  /** The grid day. */
  date: string;
  clock: string;
  durationMinutes: number;
  pitchId: string;
  sport: string | undefined;
}

export interface MoveDraft extends MoveValues {
  run: PitchRun;
  /** The sports of the chosen pitch. */
  sports: string[];
  listedPrice: number;
  amount: number | null;
  changeFields(changes: Partial<MoveValues>): void;
  setAmount(amount: number | null): void;
}

/** Until the owner types a price, it changes by as much as the listed price, which keeps a discount. */
export function useMoveDraft(
  turf: OwnerTurf,
  booking: CounterBooking,
): MoveDraft {
  const {counter} = booking;
  const currentRun = parsePitchRun(booking);
  const currentSport = counter.sport ?? undefined;
  const [fields, setFields] = useState<MoveValues>({
    date: toIstDate(getGridDayStart(turf, currentRun.start)),
    clock: toIstClock(currentRun.start),
    durationMinutes: getDurationMinutes(currentRun),
    pitchId: currentRun.pitchId,
    sport: currentSport,
  });
  const [typedAmount, setAmount] = useState<number | null>();

  const start = getGridInstant(turf, fields.date, fields.clock);
  const end = start + fields.durationMinutes * MINUTE_MS;
  const run = {start, end, pitchId: fields.pitchId};
  const sports = listPitchSports(turf, fields.pitchId);
  const sport = sports.find(code => code === fields.sport) ?? sports[0];
  const listedPrice = getListedPrice(turf, sport, run);
  const priceChange =
    listedPrice - getListedPrice(turf, currentSport, currentRun);
  const suggestedAmount = Math.max(
    counter.amount + priceChange,
    counter.paidAmount,
  );

  return {
    ...fields,
    run,
    sports,
    sport,
    listedPrice,
    amount: typedAmount === undefined ? suggestedAmount : typedAmount,
    changeFields: changes => setFields({...fields, ...changes}),
    setAmount,
  };
}
