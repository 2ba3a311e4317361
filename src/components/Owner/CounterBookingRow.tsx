import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatRupees} from '../../../domain/rules/format';
import {parseInterval} from '../../../domain/rules/time';
import type {CounterBooking} from '../../utils/helpers/blocks';
import {joinDetails} from '../../utils/helpers/joinText';
import {formatPeriod} from '../../utils/helpers/ownerLabels';
import {Button} from '../Button/Button';
import {ListRow} from '../List/ListRow';
import {CallButton} from './CallButton';

interface CounterBookingRowProps {
  booking: CounterBooking;
  onMove?(booking: CounterBooking): void;
}

/** A counter customer whom the owner needs to call, with what they have already paid. */
export function CounterBookingRow({
  booking,
  onMove,
}: CounterBookingRowProps): ReactElement {
  const {t} = useTranslation();
  const {customerName, customerPhone, paidAmount} = booking.counter;
  const details = [
    booking.pitchName,
    paidAmount > 0 &&
      t('calendar.counter.paidAmount', {amount: formatRupees(paidAmount)}),
    !customerPhone && t('calendar.contact.noPhone'),
  ];
  return (
    <ListRow
      title={customerName}
      description={`${formatPeriod(parseInterval(booking))}\n${joinDetails(details)}`}
      trailing={
        <View className="flex-row items-center gap-2">
          {onMove && (
            <Button
              isCompact
              variant="tonal"
              label={t('calendar.move.open')}
              accessibilityLabel={t('calendar.move.openFor', {
                name: customerName,
              })}
              onPress={() => onMove(booking)}
            />
          )}
          {customerPhone !== null && (
            <CallButton name={customerName} phone={customerPhone} />
          )}
        </View>
      }
    />
  );
}
