import {useCallback, useMemo, useState} from 'react';
import type {Turf} from '../../../../domain/api/turfs';
import type {GridSlot} from '../../../../domain/rules/availability';
import type {PitchQuote} from '../../../../domain/rules/price';
import {
  quoteSelection,
  releaseBookedRun,
  selectSlot,
  type PitchRun,
  type Selection,
} from '../../../../domain/rules/selection';
import {getGridDayStart} from '../../../../domain/rules/slots';
import {toIstDate, type Interval} from '../../../../domain/rules/time';
import {useSlots} from '../../../utils/hooks/Turf/useSlots';
import {useTurf} from '../../../utils/hooks/Turf/useTurf';
import {useGridDates, type GridDates} from './useGridDates';

export interface SlotChoice extends Selection {
  sport: string;
  date?: string;
  /** Used whenever it is free for the whole run. */
  pitchId?: string;
}

export type QuotedRun = Interval & PitchQuote;

export interface SlotPickerState extends Selection, GridDates {
  turf: Turf | undefined;
  sport: string;
  slots: GridSlot[] | undefined;
  /** `slots` still belong to the previous date or sport. */
  isSwitching: boolean;
  error: Error | null;
  pitchQuotes: PitchQuote[];
  /** Null unless `run` can be booked. */
  quotedRun: QuotedRun | null;
  refetch(): Promise<unknown>;
  selectSport(sport: string): void;
  selectDate(date: string): void;
  selectPitch(pitchId: string): void;
  toggleSlot(slot: GridSlot): void;
  clearRun(): void;
}

/** With `movedRun`, that booking's slots count as free and a new run starts with its duration. */
export function useSlotPicker(
  turfId: string,
  initialChoice: SlotChoice,
  movedRun?: PitchRun,
): SlotPickerState {
  const [sport, setSport] = useState(initialChoice.sport);
  const [selectedDate, setSelectedDate] = useState(initialChoice.date);
  const [pitchId, setPitchId] = useState(initialChoice.pitchId);
  const [{run, hint}, setSelection] = useState<Selection>({
    run: initialChoice.run,
  });

  const turfQuery = useTurf(turfId);
  const turf = turfQuery.data;
  const initialRunDate =
    turf && initialChoice.run
      ? toIstDate(getGridDayStart(turf, initialChoice.run.start))
      : undefined;
  const dates = useGridDates(turf, selectedDate ?? initialRunDate);
  const slotsQuery = useSlots(turfId, {date: dates.date, sport});
  const slots = useMemo(
    () =>
      turf && slotsQuery.data && movedRun
        ? releaseBookedRun(turf, sport, slotsQuery.data, movedRun)
        : slotsQuery.data,
    [turf, sport, slotsQuery.data, movedRun],
  );

  const pitchQuotes =
    turf && slots && run ? quoteSelection(turf, sport, slots, run) : [];
  const quote =
    pitchQuotes.find(candidate => candidate.pitchId === pitchId) ??
    pitchQuotes[0];

  const selectSport = useCallback((newSport: string) => {
    setSport(newSport);
    setSelection({run: null});
  }, []);
  const selectDate = useCallback((newDate: string) => {
    setSelectedDate(newDate);
    setSelection({run: null});
  }, []);
  const toggleSlot = (slot: GridSlot): void => {
    // Keeps the grid on its date when the default date changes at midnight.
    setSelectedDate(dates.date);
    setSelection(selection =>
      selectSlot(
        slots ?? [],
        selection.run,
        slot,
        movedRun && movedRun.end - movedRun.start,
      ),
    );
  };

  return {
    ...dates,
    turf,
    sport,
    slots,
    run,
    hint,
    isSwitching: slotsQuery.isPlaceholderData,
    error: turf ? slotsQuery.error : turfQuery.error,
    pitchQuotes,
    quotedRun: run && quote ? {...run, ...quote} : null,
    refetch: () => Promise.all([turfQuery.refetch(), slotsQuery.refetch()]),
    selectSport,
    selectDate,
    selectPitch: setPitchId,
    toggleSlot,
    clearRun: () => setSelection({run: null}),
  };
}
