import CalendarRemove from 'iconsax-react-nativejs/dist/esm/CalendarRemove';
import {type ReactElement, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import type {GridSlot} from '../../../../domain/rules/availability';
import {formatDay} from '../../../../domain/rules/format';
import {getGridInterval} from '../../../../domain/rules/slots';
import {parseDayStart} from '../../../../domain/rules/time';
import {ErrorNotice} from '../../../components/Notice/ErrorNotice';
import {DateStrip} from '../../../components/Picker/DateStrip';
import {SlotGrid} from '../../../components/Slot/SlotGrid';
import {BusyOverlay} from '../../../components/State/BusyOverlay';
import {EmptyState} from '../../../components/State/EmptyState';
import {QueryView} from '../../../components/State/QueryView';
import {SkeletonList} from '../../../components/State/Skeleton';
import {useIsOnline} from '../../../utils/hooks/useIsOnline';
import type {SlotPickerState} from '../hooks/useSlotPicker';

interface SlotPickerProps {
  picker: SlotPickerState;
  isOwnSlot(slot: GridSlot): boolean;
  onTakenSlotPress?(slot: GridSlot): void;
  selectionRef?: Ref<View>;
}

function NoSlots({picker}: {picker: SlotPickerState}): ReactElement {
  const {t} = useTranslation();
  const {turf, date, nextDate, selectDate} = picker;
  const dayStart = parseDayStart(date);
  const isOpen = turf && getGridInterval(turf, dayStart) !== null;
  return (
    <EmptyState
      icon={CalendarRemove}
      title={t(isOpen ? 'booking.slots.noneLeft' : 'booking.slots.closed', {
        day: formatDay(dayStart),
      })}
      action={
        nextDate
          ? {
              label: t('booking.slots.seeDay', {
                day: formatDay(parseDayStart(nextDate)),
              }),
              variant: 'tonal',
              onPress: () => selectDate(nextDate),
            }
          : undefined
      }
    />
  );
}

export function SlotPicker({
  picker,
  isOwnSlot,
  onTakenSlotPress,
  selectionRef,
}: SlotPickerProps): ReactElement {
  const isOnline = useIsOnline();
  const {error, refetch, toggleSlot} = picker;
  const handleSlotPress = useLatestCallback((slot: GridSlot) =>
    slot.status === 'free' ? toggleSlot(slot) : onTakenSlotPress?.(slot),
  );

  return (
    <>
      <DateStrip
        firstDate={picker.firstDate}
        dayCount={picker.dayCount}
        value={picker.date}
        onChange={picker.selectDate}
      />
      <QueryView
        query={{data: picker.slots, error, refetch}}
        skeleton={
          <SkeletonList count={5} itemClassName="h-[52px] rounded-2xl" />
        }>
        {slots => (
          <View aria-busy={picker.isSwitching} className="gap-4">
            {isOnline && <ErrorNotice error={error} onRetry={refetch} />}
            {slots.length === 0 ? (
              <NoSlots picker={picker} />
            ) : (
              <SlotGrid
                slots={slots}
                selectedRun={picker.quotedRun}
                isOwnSlot={isOwnSlot}
                onSlotPress={handleSlotPress}
                isTakenPressable={onTakenSlotPress !== undefined}
                selectionRef={selectionRef}
              />
            )}
            {picker.isSwitching && <BusyOverlay />}
          </View>
        )}
      </QueryView>
    </>
  );
}
