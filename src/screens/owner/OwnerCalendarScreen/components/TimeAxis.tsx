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

/** Hidden from screen readers, because each cell's label has its time. */
export const TimeAxis = memo(function TimeAxisContent({
  rows,
}: {
  rows: Interval[];
}): ReactElement {
  return (
    <View aria-hidden className="-mt-2.5" style={{width: TIME_AXIS_WIDTH}}>
      {rows.map(({start}) => {
        const isWholeHour = toIstClock(start).endsWith(':00');
        return (
          <View
            key={start}
            className="items-end pr-2 pt-px"
            style={{height: ROW_HEIGHT}}>
            <AppText
              variant="small"
              tone={isWholeHour ? 'ink' : 'soft'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {formatIst(start, isWholeHour ? 'h a' : 'h:mm')}
            </AppText>
            {start === getDayStart(start) && (
              <AppText
                variant="small"
                tone="violet"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {formatIst(start, 'ddd')}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
});
