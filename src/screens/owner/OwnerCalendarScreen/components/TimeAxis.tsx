import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {formatIst} from '../../../../../domain/rules/format';
import {
  getDayStart,
  toIstClock,
  type Interval,
} from '../../../../../domain/rules/time';
import {AppText, COMPACT_FONT_SCALE} from '../../../../components/Text/AppText';
import {ROW_HEIGHT, TIME_AXIS_WIDTH} from '../utils/gridLayout';

interface TimeLabelProps {
  time: string;
  isWholeHour: boolean;
  /** Set at midnight. */
  weekday: string | null;
}

const TimeLabel = memo(function TimeLabelContent({
  time,
  isWholeHour,
  weekday,
}: TimeLabelProps): ReactElement {
  return (
    <View className="items-end pr-2 pt-px" style={{height: ROW_HEIGHT}}>
      <AppText
        variant="small"
        tone={isWholeHour ? 'ink' : 'soft'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {time}
      </AppText>
      {weekday !== null && (
        <AppText
          variant="small"
          tone="violet"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {weekday}
        </AppText>
      )}
    </View>
  );
});

/** Hidden from screen readers, because each cell's label has its time. */
export const TimeAxis = memo(function TimeAxisContent({
  rows,
}: {
  rows: Interval[];
}): ReactElement {
  return (
    <View aria-hidden className="-mt-2.5" style={{width: TIME_AXIS_WIDTH}}>
      {rows.map(({start}, index) => {
        const isWholeHour = toIstClock(start).endsWith(':00');
        return (
          <TimeLabel
            key={index}
            time={formatIst(start, isWholeHour ? 'h a' : 'h:mm')}
            isWholeHour={isWholeHour}
            weekday={
              start === getDayStart(start) ? formatIst(start, 'ddd') : null
            }
          />
        );
      })}
    </View>
  );
});
