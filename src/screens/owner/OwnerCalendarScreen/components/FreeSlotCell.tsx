import {t} from 'i18next';
import {memo, type ReactElement} from 'react';
import {Pressable} from 'react-native';
import {CheckGlyph} from '../../../../components/Icon/glyphs';
import {Icon} from '../../../../components/Icon/Icon';
import {AppText, COMPACT_FONT_SCALE} from '../../../../components/Text/AppText';

/** No prop depends on the date, so a cell that is free on both days skips a change of date. */
interface FreeSlotCellProps {
  rowIndex: number;
  startLabel: string;
  accessibilityLabel: string;
  top: number;
  height: number;
  isOpen: boolean;
  isPast: boolean;
  isSelected: boolean;
  onPress(rowIndex: number): void;
}

/** A free slot. Past and closed slots stay selectable, so that a walk-in can be recorded afterwards. */
export const FreeSlotCell = memo(function FreeSlotCellContent({
  rowIndex,
  startLabel,
  accessibilityLabel,
  top,
  height,
  isOpen,
  isPast,
  isSelected,
  onPress,
}: FreeSlotCellProps): ReactElement {
  const freeClasses =
    isPast || !isOpen ? 'border-line' : 'border-line bg-surface';
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      accessibilityHint={isOpen ? undefined : t('calendar.grid.closed')}
      onPress={() => onPress(rowIndex)}
      className={`absolute inset-x-0.5 flex-row items-center justify-center gap-1 rounded-xl border active:opacity-60 ${isSelected ? 'border-lime bg-lime' : freeClasses}`}
      style={{top, height}}>
      {isSelected && <Icon glyph={CheckGlyph} size={14} color="onLime" />}
      <AppText
        variant="small"
        tone={isSelected ? 'onLime' : 'soft'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {isOpen || isSelected ? startLabel : t('calendar.grid.closed')}
      </AppText>
    </Pressable>
  );
});
