import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatRupees} from '../../../domain/rules/format';
import {parseInterval} from '../../../domain/rules/time';
import type {CounterBooking} from '../../utils/helpers/blocks';
import {formatPeriod} from '../../utils/helpers/ownerLabels';
import {ListRow} from '../List/ListRow';
import {CallButton} from './CallButton';

/** A counter customer whom the owner needs to call, with what they have already paid. */
export function CounterBookingRow({
  booking,
}: {
  booking: CounterBooking;
}): ReactElement {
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
      description={`${formatPeriod(parseInterval(booking))}\n${details.filter(Boolean).join(' · ')}`}
      trailing={
        customerPhone !== null && (
          <CallButton name={customerName} phone={customerPhone} />
        )
      }
    />
  );
}
