import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Block} from '../../../domain/api/ownerCalendar';
import {
  isCounterBooking,
  type CounterBooking,
} from '../../utils/helpers/blocks';
import {AppText} from '../Text/AppText';
import {CounterBookingRow} from './CounterBookingRow';

interface CallListProps {
  blocks: Block[];
  onMove?(booking: CounterBooking): void;
}

/** The counter customers affected by a closure, whom the server does not notify. */
export function CallList({blocks, onMove}: CallListProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View>
      <AppText tone="soft">{t('calendar.callList.message')}</AppText>
      {blocks.filter(isCounterBooking).map(booking => (
        <CounterBookingRow key={booking.id} booking={booking} onMove={onMove} />
      ))}
    </View>
  );
}
