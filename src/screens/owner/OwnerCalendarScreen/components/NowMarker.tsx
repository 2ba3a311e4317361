import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatIst, formatTime} from '../../../../../domain/rules/format';
import type {Interval} from '../../../../../domain/rules/time';
import {AppText} from '../../../../components/Text/AppText';
import {getGridOffset} from '../utils/gridLayout';

interface NowMarkerProps {
  rows: Interval[];
  now: number;
}

/** Marks the top edge of the current row, so that its line never crosses a cell's text. */
export function NowMarker({rows, now}: NowMarkerProps): ReactNode {
  const {t} = useTranslation();
  const currentRow = rows.find(({start, end}) => start <= now && now < end);
  return (
    currentRow && (
      <View
        accessible
        role="img"
        aria-label={t('calendar.grid.now', {time: formatTime(now)})}
        className="pointer-events-none absolute left-2 right-0 -mt-2.5 h-5 flex-row items-center"
        style={{top: getGridOffset(rows, currentRow.start)}}>
        <View className="h-5 w-12 items-center justify-center rounded-full bg-danger">
          <AppText variant="small" tone="onInk" allowFontScaling={false}>
            {formatIst(now, 'h:mm')}
          </AppText>
        </View>
        <View className="h-0.5 flex-1 bg-danger" />
      </View>
    )
  );
}
