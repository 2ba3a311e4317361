import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {BookingStatus} from '../../../domain/rules/booking';
import {Badge} from '../Badge/Badge';

const STATUS_TONES = {
  held: 'warning',
  confirmed: 'success',
  completed: 'violet',
  cancelled: 'danger',
  expired: 'neutral',
} as const;

export function BookingStatusBadge({
  status,
}: {
  status: BookingStatus;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Badge
      label={t(`calendar.booking.status.${status}`)}
      tone={STATUS_TONES[status]}
    />
  );
}
