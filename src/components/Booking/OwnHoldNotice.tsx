import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Booking} from '../../../domain/api/bookings';
import {formatDayTimeRange} from '../../../domain/rules/format';
import {parseInterval} from '../../../domain/rules/time';
import {Notice} from '../Notice/Notice';

interface OwnHoldNoticeProps {
  hold: Booking;
  onResume(hold: Booking): void;
}

export function OwnHoldNotice({
  hold,
  onResume,
}: OwnHoldNoticeProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Notice
      tone="violet"
      icon={Timer1}
      message={t('booking.turf.ownHold', {
        time: formatDayTimeRange(parseInterval(hold)),
      })}
      action={{label: t('booking.turf.resume'), onPress: () => onResume(hold)}}
    />
  );
}
