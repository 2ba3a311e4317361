import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Booking} from '../../../../../domain/api/bookings';
import {formatRupees} from '../../../../../domain/rules/format';
import {summarisePayments} from '../../../../../domain/rules/refunds';
import {DetailRow} from '../../../../components/Booking/DetailRow';
import {SupportButton} from '../../../../components/Button/SupportButton';
import {Card} from '../../../../components/Card/Card';
import {SectionTitle} from '../../../../components/Text/SectionTitle';
import {RefundProgress} from './RefundProgress';

/** Renders nothing for a booking that never took money. */
export function PaymentHistoryCard({booking}: {booking: Booking}): ReactNode {
  const {t} = useTranslation();
  const {paid, net} = summarisePayments(booking);
  return (
    paid > 0 && (
      <Card className="gap-3">
        <SectionTitle title={t('organiser.money.title')} />
        <DetailRow
          label={t('organiser.money.paid')}
          value={formatRupees(paid)}
        />
        {booking.refunds.map(refund => (
          <RefundProgress key={refund.id} refund={refund} />
        ))}
        {net !== paid && (
          <DetailRow
            label={t('organiser.money.net')}
            value={formatRupees(net)}
          />
        )}
        {booking.refunds.some(({status}) => status !== 'processed') && (
          <SupportButton />
        )}
      </Card>
    )
  );
}
