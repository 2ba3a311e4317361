import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo, useRef, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import type {OwnerTurf} from '../../../../../domain/api/ownerTurfs';
import {getGridDayStart} from '../../../../../domain/rules/slots';
import {MINUTE_MS, toIstDate} from '../../../../../domain/rules/time';
import {LastUpdateHint} from '../../../../components/Owner/LastUpdateHint';
import {Screen} from '../../../../components/Screen/Screen';
import {QueryFallback} from '../../../../components/State/QueryFallback';
import {SkeletonList} from '../../../../components/State/Skeleton';
import {isCounterBooking} from '../../../../utils/helpers/blocks';
import {useCalendar} from '../../../../utils/hooks/Owner/useCalendar';
import {useServerNow} from '../../../../utils/hooks/Time/useServerNow';
import {CounterBookingSheet} from '../../CounterBookingSheet';
import {useCalendarSelection} from '../hooks/useCalendarSelection';
import {listEntries, type CalendarEntry} from '../utils/entries';
import {CalendarGrid} from './CalendarGrid';
import {CalendarHeader} from './CalendarHeader';
import {CancelledCustomers} from './CancelledCustomers';
import {ClosedDayNotice} from './ClosedDayNotice';
import {DateBar} from './DateBar';
import {CalendarSelectionBar} from './CalendarSelectionBar';
import {UnblockSheet} from './UnblockSheet';

interface TurfCalendarProps {
  turf: OwnerTurf;
  turfs: OwnerTurf[];
  /** Without it, the calendar follows the turf's current day. */
  requestedDate: string | undefined;
  onTurfChange(turfId: string): void;
  onDateChange(date: string | undefined): void;
}

export function TurfCalendar({
  turf,
  turfs,
  requestedDate,
  onTurfChange,
  onDateChange,
}: TurfCalendarProps): ReactElement {
  const navigation = useNavigation();
  const now = useServerNow(MINUTE_MS);
  const currentDayStart = getGridDayStart(turf, now);
  const currentDate = toIstDate(currentDayStart);
  const scrollTimeRef = useRef(
    now - currentDayStart - turf.slotMinutes * MINUTE_MS,
  );
  const date = requestedDate ?? currentDate;
  const query = useCalendar(turf.id, date);
  const {data: calendar, isPlaceholderData: isSwitching} = query;
  const loadedCalendar = isSwitching ? undefined : calendar;
  const entries = useMemo(
    () => (calendar ? listEntries(calendar) : []),
    [calendar],
  );
  const {selection, pressSlot, clearSelection} = useCalendarSelection(
    loadedCalendar?.date,
    entries,
  );
  const [openBlockId, setOpenBlockId] = useState<string | null>(null);
  const openBlock = calendar?.blocks.find(({id}) => id === openBlockId);

  const selectDate = useLatestCallback((value: string) =>
    onDateChange(value === currentDate ? undefined : value),
  );
  const openEntry = useCallback(
    (entry: CalendarEntry) => {
      if (entry.kind === 'online') {
        navigation.navigate('OwnerBooking', {bookingId: entry.booking.id});
      } else if (entry.kind !== 'hold') {
        setOpenBlockId(entry.block.id);
      }
    },
    [navigation],
  );

  return (
    <Screen
      isScrollable={!calendar}
      header={
        <View className="gap-2 pb-2">
          <CalendarHeader
            turf={turf}
            turfs={turfs}
            date={date}
            calendar={loadedCalendar}
            onTurfChange={onTurfChange}
          />
          <DateBar
            date={date}
            currentDate={currentDate}
            onChange={selectDate}
          />
          {loadedCalendar && <LastUpdateHint updatedAt={query.dataUpdatedAt} />}
          {loadedCalendar?.rows.every(row => !row.isOpen) && (
            <ClosedDayNotice turfId={turf.id} date={date} />
          )}
          {loadedCalendar && (
            <CancelledCustomers blocks={loadedCalendar.closedCounterBookings} />
          )}
        </View>
      }
      footer={
        selection && (
          <CalendarSelectionBar
            turf={turf}
            selection={selection}
            entries={entries}
            onClear={clearSelection}
          />
        )
      }>
      {calendar ? (
        <CalendarGrid
          calendar={calendar}
          isSwitching={isSwitching}
          entries={entries}
          now={now}
          selection={selection}
          scrollTimeRef={scrollTimeRef}
          onSlotPress={pressSlot}
          onEntryPress={openEntry}
          onRefresh={query.refetch}
        />
      ) : (
        <QueryFallback
          query={query}
          skeleton={<SkeletonList count={8} itemClassName="h-12 rounded-xl" />}
        />
      )}
      <CounterBookingSheet
        booking={
          openBlock && isCounterBooking(openBlock) ? openBlock : undefined
        }
        onClose={() => setOpenBlockId(null)}
      />
      <UnblockSheet
        turfId={turf.id}
        block={openBlock?.counter ? undefined : openBlock}
        onClose={() => setOpenBlockId(null)}
      />
    </Screen>
  );
}
