import {useNavigation} from '@react-navigation/native';
import People from 'iconsax-react-nativejs/dist/esm/People';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Booking} from '../../../../../domain/api/bookings';
import {formatRupees} from '../../../../../domain/rules/format';
import {summariseShares} from '../../../../../domain/rules/split';
import {Card} from '../../../../components/Card/Card';
import {ListRow} from '../../../../components/List/ListRow';
import {useSplit} from '../../../../utils/hooks/Split/useSplit';
import {useIsOnline} from '../../../../utils/hooks/useIsOnline';
import {useCanSplit} from '../../hooks/useCanSplit';

/** Links to the split. After a cancellation, only a split that already exists is shown. */
export function SplitCard({booking}: {booking: Booking}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const split = useSplit(booking.id).data?.split;
  const canSplit = useCanSplit(booking);

  function describeSplit(): string {
    if (!split) {
      return t('organiser.detail.split.new');
    }
    const {outstanding, overpaid} = summariseShares(split.shares);
    if (outstanding > 0) {
      return t('organiser.detail.split.outstanding', {
        amount: formatRupees(outstanding),
      });
    }
    return overpaid > 0
      ? t('organiser.detail.split.owed', {amount: formatRupees(overpaid)})
      : t('organiser.detail.split.settled');
  }

  return (
    (canSplit || split) && (
      <Card isPadded={false} className="px-4 py-2">
        <ListRow
          icon={People}
          title={t('organiser.detail.split.title')}
          description={describeSplit()}
          isDisabled={!isOnline && !split}
          onPress={() =>
            navigation.navigate('SplitCost', {bookingId: booking.id})
          }
        />
      </Card>
    )
  );
}
