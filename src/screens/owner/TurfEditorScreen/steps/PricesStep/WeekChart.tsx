import moment from 'moment';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatRupees, formatTime} from '../../../../../../domain/rules/format';
import type {PricePeriod} from '../../../../../../domain/rules/price';
import {
  getDayStart,
  MINUTE_MS,
  type Interval,
} from '../../../../../../domain/rules/time';
import {
  AppText,
  COMPACT_FONT_SCALE,
  type TextTone,
} from '../../../../../components/Text/AppText';

interface Fill {
  background: string;
  tone: TextTone;
}

const BASE_FILL: Fill = {background: 'bg-muted', tone: 'ink'};
const BAND_FILLS: Fill[] = [
  {background: 'bg-lime', tone: 'onLime'},
  {background: 'bg-violet', tone: 'onInk'},
  {background: 'bg-ink', tone: 'onInk'},
  {background: 'bg-success', tone: 'onInk'},
];
const MIN_LABELLED_PERCENT = 23;

interface WeekChartProps {
  days: {weekday: number; periods: PricePeriod[]}[];
  basePrice: number;
}

function formatMinute(minute: number): string {
  return formatTime(getDayStart(0) + minute * MINUTE_MS);
}

function describePeriod({start, end, pricePerHour}: PricePeriod): string {
  return `${formatMinute(start)} – ${formatMinute(end)} ${formatRupees(pricePerHour)}`;
}

function toPercent(minutes: number, axis: Interval): number {
  return (100 * minutes) / (axis.end - axis.start);
}

function canFitLabel({start, end}: Interval, axis: Interval): boolean {
  return toPercent(end - start, axis) >= MIN_LABELLED_PERCENT;
}

function ChartLabel({
  text,
  tone = 'soft',
}: {
  text: string;
  tone?: TextTone;
}): ReactElement {
  return (
    <AppText
      variant="small"
      tone={tone}
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
      {text}
    </AppText>
  );
}

function PeriodBar({
  period,
  axis,
  fill,
}: {
  period: PricePeriod;
  axis: Interval;
  fill: Fill;
}): ReactElement {
  return (
    <View
      className="absolute inset-y-0 p-px"
      style={{
        left: `${toPercent(period.start - axis.start, axis)}%`,
        width: `${toPercent(period.end - period.start, axis)}%`,
      }}>
      <View
        className={`flex-1 items-center justify-center rounded-lg ${fill.background}`}>
        {canFitLabel(period, axis) && (
          <ChartLabel
            text={formatRupees(period.pricePerHour)}
            tone={fill.tone}
          />
        )}
      </View>
    </View>
  );
}

function PriceLegend({
  fillByPrice,
}: {
  fillByPrice: Map<number, Fill>;
}): ReactElement {
  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-3 pl-9 pt-1">
      {[...fillByPrice].map(([price, {background}]) => (
        <View key={price} className="flex-row items-center gap-1">
          <View className={`h-3 w-3 rounded ${background}`} />
          <ChartLabel text={formatRupees(price)} tone="ink" />
        </View>
      ))}
    </View>
  );
}

/** One row per weekday on a shared time axis, with one colour per price. */
export function WeekChart({days, basePrice}: WeekChartProps): ReactElement {
  const {t} = useTranslation();
  const allPeriods = days.flatMap(day => day.periods);
  const axis = {
    start: Math.min(...allPeriods.map(period => period.start)),
    end: Math.max(...allPeriods.map(period => period.end)),
  };
  const bandPrices = [
    ...new Set(allPeriods.map(period => period.pricePerHour)),
  ].filter(price => price !== basePrice);
  const fillByPrice = new Map(
    bandPrices.map((price, index) => [
      price,
      BAND_FILLS[index % BAND_FILLS.length] ?? BASE_FILL,
    ]),
  );

  return (
    <View className="gap-0.5">
      {days.map(({weekday, periods}) => (
        <View
          key={weekday}
          accessible
          role="img"
          aria-label={`${moment.weekdays(weekday)}: ${periods.map(describePeriod).join(', ') || t('editor.prices.closed')}`}
          className="flex-row items-center">
          <View className="w-9">
            <ChartLabel text={moment.weekdaysShort(weekday)} />
          </View>
          <View className="h-7 flex-1 items-center justify-center">
            {periods.length === 0 && (
              <ChartLabel text={t('editor.prices.closed')} />
            )}
            {periods.map(period => (
              <PeriodBar
                key={period.start}
                period={period}
                axis={axis}
                fill={fillByPrice.get(period.pricePerHour) ?? BASE_FILL}
              />
            ))}
          </View>
        </View>
      ))}
      {allPeriods.length > 0 && (
        <View aria-hidden className="flex-row justify-between pl-9 pt-0.5">
          {[axis.start, (axis.start + axis.end) / 2, axis.end].map(minute => (
            <ChartLabel key={minute} text={formatMinute(minute)} />
          ))}
        </View>
      )}
      {allPeriods.some(period => !canFitLabel(period, axis)) && (
        <PriceLegend fillByPrice={fillByPrice} />
      )}
    </View>
  );
}
