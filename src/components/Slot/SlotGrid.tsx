import {useMemo, type ReactElement, type Ref} from 'react';
import {useWindowDimensions, View} from 'react-native';
import type {GridSlot} from '../../../domain/rules/availability';
import {isOverlapping, type Interval} from '../../../domain/rules/time';
import type {SlotState} from './slotAppearances';
import {SlotCell} from './SlotCell';
import {groupSlots} from './slotGroups';
import {SlotGroupTitle} from './SlotGroupTitle';
import {SlotLegend} from './SlotLegend';

/** The narrowest window in which four cells fit `10:30 pm` at the default font size. */
const FOUR_COLUMN_WIDTH = 360;

interface SlotGridProps {
  slots: GridSlot[];
  selectedRun: Interval | null;
  /** Whether the slot is part of the player's own hold or booking. */
  isOwnSlot(slot: GridSlot): boolean;
  /** Keep its identity stable, so that a press re-renders only the cells that change. */
  onSlotPress(slot: GridSlot): void;
  isTakenPressable: boolean;
  /** Receives the first cell of `selectedRun`. */
  selectionRef?: Ref<View>;
}

export function SlotGrid({
  slots,
  selectedRun,
  isOwnSlot,
  onSlotPress,
  isTakenPressable,
  selectionRef,
}: SlotGridProps): ReactElement {
  const {width, fontScale} = useWindowDimensions();
  const columnCount = width / fontScale >= FOUR_COLUMN_WIDTH ? 4 : 3;
  const groups = useMemo(() => groupSlots(slots), [slots]);
  const firstDayStart = groups[0]?.dayStart ?? 0;

  function getSlotState(slot: GridSlot): SlotState {
    if (selectedRun && isOverlapping(selectedRun, slot)) {
      return 'selected';
    }
    return isOwnSlot(slot) ? 'own' : slot.status;
  }

  // The keys are relative to the day, so that a change of date reuses the cells.
  return (
    <View className="gap-4">
      <SlotLegend />
      {groups.map(group => (
        <View
          key={`${group.dayStart - firstDayStart}-${group.period}`}
          className="gap-1">
          <SlotGroupTitle
            group={group}
            isDateShown={
              group.period === 'afterMidnight' ||
              group.dayStart !== firstDayStart
            }
          />
          <View className="-mx-1 flex-row flex-wrap">
            {group.slots.map(slot => (
              <SlotCell
                key={slot.start - firstDayStart}
                slot={slot}
                state={getSlotState(slot)}
                columnCount={columnCount}
                onPress={onSlotPress}
                isTakenPressable={isTakenPressable}
                viewRef={
                  slot.start === selectedRun?.start ? selectionRef : undefined
                }
              />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}
