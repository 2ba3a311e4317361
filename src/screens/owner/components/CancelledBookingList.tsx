import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Block} from '../../../../domain/api/ownerCalendar';
import {CallList} from '../../../components/Owner/CallList';
import {Sheet} from '../../../components/Sheet/Sheet';
import type {CounterBooking} from '../../../utils/helpers/blocks';
import {MoveStep} from '../CounterBookingSheet/components/MoveStep';

interface CancelledBookingListProps {
  blocks: Block[];
  onMoved(blockId: string): void;
}

/** The counter bookings that a closure cancelled. Each can move to another time with its advance. */
export function CancelledBookingList({
  blocks,
  onMoved,
}: CancelledBookingListProps): ReactElement {
  const {t} = useTranslation();
  const [booking, setBooking] = useState<CounterBooking | null>(null);
  const finishMove = (blockId: string): void => {
    setBooking(null);
    onMoved(blockId);
  };
  return (
    <>
      <CallList blocks={blocks} onMove={setBooking} />
      <Sheet
        isOpen={!!booking}
        title={t('calendar.move.title')}
        onClose={() => setBooking(null)}>
        {booking && (
          <MoveStep booking={booking} onDone={() => finishMove(booking.id)} />
        )}
      </Sheet>
    </>
  );
}
