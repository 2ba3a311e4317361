import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Dashboard} from '../../../../../domain/api/ownerReports';
import {MINUTE_MS, parseInterval} from '../../../../../domain/rules/time';
import {Button} from '../../../../components/Button/Button';
import {AppText} from '../../../../components/Text/AppText';
import {getAmountDue, isCounterBooking} from '../../../../utils/helpers/blocks';
import {
  formatDayTotals,
  formatPaymentStatus,
  getPlayerName,
} from '../../../../utils/helpers/ownerLabels';
import {useServerNow} from '../../../../utils/hooks/Time/useServerNow';
import {AgendaRow, type AgendaItem} from './AgendaRow';

const COLLAPSED_ROW_COUNT = 3;

interface DayAgendaProps {
  turf: Dashboard['turfs'][number];
  onCounterBookingPress(blockId: string): void;
}

/** The turf's next few games today. It expands to the whole day. */
export function DayAgenda({
  turf: {todayBookings, todayCounterBookings},
  onCounterBookingPress,
}: DayAgendaProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const now = useServerNow(MINUTE_MS);
  const [isExpanded, setIsExpanded] = useState(false);

  const onlineItems = todayBookings.map((booking): AgendaItem => ({
    id: booking.id,
    ...parseInterval(booking),
    name: getPlayerName(booking),
    pitchName: booking.pitchName,
    status: t('calendar.paidOnline'),
    statusTone: 'violet',
    onPress: () => navigation.navigate('OwnerBooking', {bookingId: booking.id}),
  }));
  const counterItems = todayCounterBookings
    .filter(isCounterBooking)
    .map((booking): AgendaItem => ({
      id: booking.id,
      ...parseInterval(booking),
      name: booking.counter.customerName,
      pitchName: booking.pitchName,
      status: formatPaymentStatus(booking),
      statusTone: getAmountDue(booking) > 0 ? 'warning' : 'success',
      onPress: () => onCounterBookingPress(booking.id),
    }));
  const items = [...onlineItems, ...counterItems].sort(
    (first, second) => first.start - second.start,
  );
  const nextItems = items
    .filter(({end}) => end > now)
    .slice(0, COLLAPSED_ROW_COUNT);

  return (
    <View>
      <View className="flex-row items-center justify-between">
        <AppText variant="label" tone="soft" className="shrink py-1">
          {formatDayTotals(todayBookings, todayCounterBookings)}
        </AppText>
        {nextItems.length < items.length && (
          <Button
            label={t(
              `calendar.dashboard.${isExpanded ? 'showFewer' : 'showAll'}`,
            )}
            variant="text"
            isCompact
            className="-mr-4"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
      {(isExpanded ? items : nextItems).map(item => (
        <AgendaRow key={item.id} item={item} now={now} />
      ))}
    </View>
  );
}
