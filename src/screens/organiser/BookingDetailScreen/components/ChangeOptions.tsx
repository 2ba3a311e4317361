import {useNavigation} from '@react-navigation/native';
import CalendarEdit from 'iconsax-react-nativejs/dist/esm/CalendarEdit';
import CalendarRemove from 'iconsax-react-nativejs/dist/esm/CalendarRemove';
import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDayTime} from '../../../../../domain/rules/format';
import {Card} from '../../../../components/Card/Card';
import {Divider} from '../../../../components/List/Divider';
import {ListRow} from '../../../../components/List/ListRow';
import {Notice} from '../../../../components/Notice/Notice';
import {OfflineHint} from '../../../../components/Notice/OfflineHint';
import {useHasPassed} from '../../../../utils/hooks/Time/useHasPassed';
import {useIsOnline} from '../../../../utils/hooks/useIsOnline';
import type {BookingSectionProps} from '../types';
import {CancelSheet} from './CancelSheet';

/** Move and Cancel, which disappear at the deadline even while the screen is open. */
export function ChangeOptions({
  booking,
  state,
}: BookingSectionProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [isCancelRequested, setIsCancelRequested] = useState(false);
  const deadline = Date.parse(booking.cancellableUntil);
  const isPastDeadline = useHasPassed(deadline);
  const canChange = state === 'confirmed' && !isPastDeadline;
  const time = formatDayTime(deadline);

  return (
    <>
      {canChange && (
        <Card isPadded={false} className="px-4 py-2">
          <ListRow
            icon={CalendarEdit}
            title={t('organiser.detail.move')}
            description={t('organiser.detail.moveHint')}
            isDisabled={!isOnline}
            onPress={() =>
              navigation.navigate('MoveBooking', {bookingId: booking.id})
            }
          />
          <Divider />
          <ListRow
            tone="danger"
            icon={CalendarRemove}
            title={t('organiser.detail.cancel')}
            description={t('organiser.detail.cancelHint', {time})}
            isDisabled={!isOnline}
            onPress={() => setIsCancelRequested(true)}
          />
          <OfflineHint
            message={t('organiser.detail.offline')}
            className="pb-2"
          />
        </Card>
      )}
      {state === 'confirmed' && isPastDeadline && (
        <Notice
          icon={Lock}
          message={t('organiser.detail.pastDeadline', {time})}
        />
      )}
      <CancelSheet
        booking={booking}
        isOpen={isCancelRequested && canChange}
        onClose={() => setIsCancelRequested(false)}
      />
    </>
  );
}
