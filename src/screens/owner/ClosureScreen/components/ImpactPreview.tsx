import type {UseQueryResult} from '@tanstack/react-query';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ClosureImpact} from '../../../../../domain/api/ownerCalendar';
import {formatRupees} from '../../../../../domain/rules/format';
import {Card} from '../../../../components/Card/Card';
import {ErrorNotice} from '../../../../components/Notice/ErrorNotice';
import {Notice} from '../../../../components/Notice/Notice';
import {CallList} from '../../../../components/Owner/CallList';
import {OwnerBookingRow} from '../../../../components/Owner/OwnerBookingRow';
import {SkeletonList} from '../../../../components/State/Skeleton';
import {AppText} from '../../../../components/Text/AppText';
import {SectionTitle} from '../../../../components/Text/SectionTitle';

export function ImpactPreview({
  preview,
}: {
  preview: UseQueryResult<ClosureImpact>;
}): ReactElement {
  const {t} = useTranslation();
  if (!preview.data) {
    return preview.error ? (
      <ErrorNotice error={preview.error} onRetry={preview.refetch} />
    ) : (
      <SkeletonList count={1} />
    );
  }
  const {bookings, refundAmount, holdCount, counterBookings} = preview.data;
  return (
    <>
      {bookings.length > 0 && (
        <Card>
          <SectionTitle
            title={t('calendar.closure.preview.online', {
              count: bookings.length,
            })}
            action={
              <AppText variant="subheading" tone="violet">
                {formatRupees(refundAmount)}
              </AppText>
            }
          />
          <AppText tone="soft">
            {t('calendar.closure.preview.onlineNote')}
          </AppText>
          {bookings.map(booking => (
            <OwnerBookingRow key={booking.id} booking={booking} />
          ))}
        </Card>
      )}
      {counterBookings.length > 0 && (
        <Card>
          <SectionTitle
            title={t('calendar.closure.preview.counter', {
              count: counterBookings.length,
            })}
          />
          <CallList blocks={counterBookings} />
        </Card>
      )}
      {holdCount > 0 && (
        <Notice
          tone="warning"
          icon={Timer1}
          message={t('calendar.closure.preview.holds', {count: holdCount})}
        />
      )}
    </>
  );
}
