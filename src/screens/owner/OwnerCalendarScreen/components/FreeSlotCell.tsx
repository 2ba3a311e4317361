import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import type {CalendarRow} from '../../../../../domain/rules/calendar';
import {formatTime, formatTimeRange} from '../../../../../domain/rules/format';
import type {PitchRun} from '../../../../../domain/rules/selection';
import {CheckGlyph} from '../../../../components/Icon/glyphs';
import {Icon} from '../../../../components/Icon/Icon';
import {AppText, COMPACT_FONT_SCALE} from '../../../../components/Text/AppText';

interface FreeSlotCellProps {
  row: CalendarRow;
  pitch: {id: string; name: string};
  top: number;
  height: number;
  isPast: boolean;
  isSelected: boolean;
  onPress(slot: PitchRun): void;
}

/** A free slot. Past and closed slots stay selectable, so that a walk-in can be recorded afterwards. */
export const FreeSlotCell = memo(function FreeSlotCellContent({
  row,
  pitch,
  top,
  height,
  isPast,
  isSelected,
  onPress,
}: FreeSlotCellProps): ReactElement {
  const {t} = useTranslation();
  const {start, end, isOpen} = row;
  const freeClasses =
    isPast || !isOpen ? 'border-line' : 'border-line bg-surface';
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${formatTimeRange(row)}, ${pitch.name}`}
      accessibilityHint={isOpen ? undefined : t('calendar.grid.closed')}
      onPress={() => onPress({start, end, pitchId: pitch.id})}
      className={`absolute inset-x-0.5 flex-row items-center justify-center gap-1 rounded-xl border active:opacity-60 ${isSelected ? 'border-lime bg-lime' : freeClasses}`}
      style={{top, height}}>
      {isSelected && <Icon glyph={CheckGlyph} size={14} color="onLime" />}
      <AppText
        variant="small"
        tone={isSelected ? 'onLime' : 'soft'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {isOpen || isSelected ? formatTime(start) : t('calendar.grid.closed')}
      </AppText>
    </Pressable>
  );
});
