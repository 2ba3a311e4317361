import type {ReactElement} from 'react';
import {View} from 'react-native';
import {formatTimeRange} from '../../../../domain/rules/format';
import {parseInterval, toIstDate} from '../../../../domain/rules/time';
import {AppText} from '../../../components/Text/AppText';
import {formatRelativeDate} from '../../../utils/helpers/dateLabels';
import {useToday} from '../../../utils/hooks/Time/useToday';

/** `Tomorrow, 7:00 – 8:30 pm`, which wraps only after the day. */
export function GameTime({
  range,
}: {
  range: {start: string; end: string};
}): ReactElement {
  const today = useToday();
  const interval = parseInterval(range);
  return (
    <View className="flex-row flex-wrap">
      <AppText variant="label">{`${formatRelativeDate(toIstDate(interval.start), today)}, `}</AppText>
      <AppText variant="label">{formatTimeRange(interval)}</AppText>
    </View>
  );
}
