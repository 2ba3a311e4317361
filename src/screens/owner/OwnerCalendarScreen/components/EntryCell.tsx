import Lock1 from 'iconsax-react-nativejs/dist/esm/Lock1';
import Global from 'iconsax-react-nativejs/dist/esm/Global';
import Repeat from 'iconsax-react-nativejs/dist/esm/Repeat';
import Shop from 'iconsax-react-nativejs/dist/esm/Shop';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import {t} from 'i18next';
import {memo, type ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {formatTimeRange} from '../../../../../domain/rules/format';
import {DAY_MS} from '../../../../../domain/rules/time';
import {Icon} from '../../../../components/Icon/Icon';
import {AppText, COMPACT_FONT_SCALE} from '../../../../components/Text/AppText';
import {getAmountDue} from '../../../../utils/helpers/blocks';
import {
  formatPaymentStatus,
  formatPeriod,
  getPlayerName,
} from '../../../../utils/helpers/ownerLabels';
import type {CalendarEntry} from '../utils/entries';
import {ROW_HEIGHT} from '../utils/gridLayout';

const KIND_STYLES = {
  online: {
    icon: Global,
    tone: 'violet',
    classes: 'border-violet/30 bg-violet-tint',
  },
  counter: {
    icon: Shop,
    tone: 'success',
    classes: 'border-success/30 bg-success-tint',
  },
  hold: {
    icon: Timer1,
    tone: 'warning',
    classes: 'border-dashed border-warning bg-warning-tint',
  },
  block: {icon: Lock1, tone: 'soft', classes: 'border-outline bg-muted'},
} as const;

const NARROW_COLUMN_WIDTH = 130;
/** A tall entry repeats its caption, so that one is in view at any scroll position. */
const MAX_CAPTION_SPACING = 7 * ROW_HEIGHT;

const LINE_PROPS = {
  numberOfLines: 1,
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
  className: 'shrink',
};

function getEntryText(entry: CalendarEntry): {title: string; status: string} {
  switch (entry.kind) {
    case 'online':
      return {
        title: getPlayerName(entry.booking),
        status: t('calendar.paidOnline'),
      };
    case 'counter':
      return {
        title: entry.block.counter.customerName,
        status: formatPaymentStatus(entry.block),
      };
    case 'hold':
      return {
        title: t('calendar.grid.held'),
        status: t('calendar.grid.paying'),
      };
    case 'block':
      return {title: entry.block.reason, status: t('calendar.grid.blocked')};
  }
}

interface EntryCellProps {
  entry: CalendarEntry;
  pitchName: string;
  columnWidth: number;
  top: number;
  height: number;
  onPress(entry: CalendarEntry): void;
}

export const EntryCell = memo(function EntryCellContent({
  entry,
  pitchName,
  columnWidth,
  top,
  height,
  onPress,
}: EntryCellProps): ReactElement {
  const {icon, tone, classes} = KIND_STYLES[entry.kind];
  const {title, status} = getEntryText(entry);
  const time =
    entry.end - entry.start < DAY_MS
      ? formatTimeRange(entry)
      : formatPeriod(entry);
  const isWeekly =
    entry.kind === 'counter' && entry.block.counter.seriesId !== null;
  const isUnpaid = entry.kind === 'counter' && getAmountDue(entry.block) > 0;
  const isNarrow = columnWidth < NARROW_COLUMN_WIDTH;
  const captionCount = Math.ceil(height / MAX_CAPTION_SPACING);
  const caption = (
    <>
      <View className="flex-row justify-between gap-1">
        <AppText
          variant={isNarrow ? 'small' : 'label'}
          {...LINE_PROPS}
          numberOfLines={height > 2 * ROW_HEIGHT ? 2 : 1}>
          {title}
        </AppText>
        <Icon glyph={isWeekly ? Repeat : icon} size={16} color={tone} />
      </View>
      <AppText
        variant="small"
        tone={isUnpaid ? 'warning' : tone}
        {...LINE_PROPS}>
        {status}
      </AppText>
      {height > ROW_HEIGHT && (
        <AppText
          variant="small"
          tone="soft"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {time}
        </AppText>
      )}
    </>
  );
  return (
    <>
      <Pressable
        role="button"
        aria-label={[title, status, time, pitchName].join(', ')}
        disabled={entry.kind === 'hold'}
        onPress={() => onPress(entry)}
        className={`absolute inset-x-0.5 overflow-hidden rounded-xl border px-2 py-1 active:opacity-70 ${classes}`}
        style={{top, height}}>
        {caption}
      </Pressable>
      {Array.from({length: captionCount - 1}, (_, index) => (
        <View
          key={index}
          aria-hidden
          className="pointer-events-none absolute inset-x-[11px]"
          style={{top: top + ((index + 1) * height) / captionCount}}>
          {caption}
        </View>
      ))}
    </>
  );
});
