import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Booking} from '../../../../../domain/api/bookings';
import {TurfSummary} from '../../../../components/Booking/TurfSummary';
import {Sheet} from '../../../../components/Sheet/Sheet';
import {RepeatTimes} from '../../components/RepeatTimes';

interface BookAgainSheetProps {
  /** Null closes the sheet. */
  booking: Booking | null;
  onClose(): void;
}

export function BookAgainSheet({
  booking,
  onClose,
}: BookAgainSheetProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet
      isOpen={booking !== null}
      onClose={onClose}
      title={t('organiser.again.title')}>
      {booking && (
        <>
          <TurfSummary
            turf={booking.turf}
            caption={`${booking.sportLabel} · ${booking.pitchName}`}
          />
          <RepeatTimes booking={booking} onNavigate={onClose} />
        </>
      )}
    </Sheet>
  );
}
