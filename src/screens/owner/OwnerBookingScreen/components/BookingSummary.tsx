import Wallet3 from 'iconsax-react-nativejs/dist/esm/Wallet3';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {OwnerBooking} from '../../../../../domain/api/ownerCalendar';
import {formatRupees} from '../../../../../domain/rules/format';
import {BookingDetails} from '../../../../components/Booking/BookingDetails';
import {Card} from '../../../../components/Card/Card';
import {Divider} from '../../../../components/List/Divider';
import {Notice} from '../../../../components/Notice/Notice';
import {BookingStatusBadge} from '../../../../components/Owner/BookingStatusBadge';
import {ContactRow} from '../../../../components/Owner/ContactRow';
import {AppText} from '../../../../components/Text/AppText';
import {getPlayerName} from '../../../../utils/helpers/ownerLabels';

export function BookingSummary({
  booking,
}: {
  booking: OwnerBooking;
}): ReactElement {
  const {t} = useTranslation();
  const {status, cancelledBy} = booking;
  const amount = formatRupees(booking.amount);
  return (
    <>
      <Card isPadded={false} className="px-4 py-2">
        <ContactRow
          name={getPlayerName(booking)}
          phone={booking.player?.phone ?? null}
        />
      </Card>
      <Card className="gap-3">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <View>
            <AppText variant="small" tone="soft">
              {t('calendar.search.code')}
            </AppText>
            <AppText selectable variant="title">
              {booking.code}
            </AppText>
          </View>
          <BookingStatusBadge status={status} />
        </View>
        <Divider />
        <AppText variant="cardTitle">{booking.turfName}</AppText>
        <BookingDetails booking={booking} />
        <Notice
          icon={Wallet3}
          tone={status === 'confirmed' ? 'success' : 'neutral'}
          title={
            cancelledBy
              ? t(`calendar.booking.cancelledBy.${cancelledBy}`)
              : undefined
          }
          message={t(`calendar.booking.money.${status}`, {amount})}
        />
      </Card>
    </>
  );
}
