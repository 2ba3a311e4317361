import {t} from 'i18next';
import {memo, type ReactElement, type Ref} from 'react';
import {Pressable, View} from 'react-native';
import type {GridSlot} from '../../../domain/rules/availability';
import {
  formatDayTime,
  formatRupees,
  formatTime,
} from '../../../domain/rules/format';
import {CheckGlyph} from '../Icon/glyphs';
import {Icon} from '../Icon/Icon';
import {AppText, COMPACT_FONT_SCALE} from '../Text/AppText';
import {SLOT_APPEARANCES, type SlotState} from './slotAppearances';

/** Just under 100, so that rounding never wraps the last cell of a row. */
const ROW_WIDTH_PERCENT = 99.9;

interface SlotCellProps {
  slot: GridSlot;
  state: SlotState;
  columnCount: number;
  onPress(slot: GridSlot): void;
  /** Whether a held or booked slot calls `onPress`. */
  isTakenPressable: boolean;
  viewRef?: Ref<View>;
}

export const SlotCell = memo(function SlotCellContent({
  slot,
  state,
  columnCount,
  onPress,
  isTakenPressable,
  viewRef,
}: SlotCellProps): ReactElement {
  const {classes, timeTone, captionTone} = SLOT_APPEARANCES[state];
  const isFree = slot.status === 'free';
  const isSelected = state === 'selected';
  const caption =
    (state === 'free' || isSelected) && slot.price !== undefined
      ? formatRupees(slot.price)
      : t(`booking.slots.states.${state}`);
  const captionText = (
    <AppText
      variant="small"
      tone={captionTone}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
      {caption}
    </AppText>
  );
  return (
    <View
      ref={viewRef}
      collapsable={false}
      className="p-1"
      style={{width: `${ROW_WIDTH_PERCENT / columnCount}%`}}>
      <Pressable
        role={isFree ? 'checkbox' : 'button'}
        aria-checked={isFree ? isSelected : undefined}
        aria-label={`${formatDayTime(slot.start)}, ${caption}`}
        disabled={!isFree && !isTakenPressable}
        onPress={() => onPress(slot)}
        className={`min-h-[52px] items-center justify-center rounded-2xl border py-1 active:opacity-70 ${classes}`}>
        <AppText
          variant="label"
          tone={timeTone}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {formatTime(slot.start)}
        </AppText>
        {isSelected ? (
          <View className="flex-row items-center gap-0.5">
            <Icon glyph={CheckGlyph} size={12} color="onLime" />
            {captionText}
          </View>
        ) : (
          captionText
        )}
      </Pressable>
    </View>
  );
});
