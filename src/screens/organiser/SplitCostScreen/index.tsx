import People from 'iconsax-react-nativejs/dist/esm/People';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Booking} from '../../../../domain/api/bookings';
import {LIMITS} from '../../../../domain/rules/limits';
import {PendingScreen} from '../../../components/Screen/PendingScreen';
import type {StackScreenProps} from '../../../models/navigation';
import {refetchActiveQueries} from '../../../services/cache/refetchQueries';
import {useBooking} from '../../../utils/hooks/Booking/useBooking';
import {
  useSaveSplit,
  useSplit,
  type SplitDetails,
} from '../../../utils/hooks/Split/useSplit';
import type {SplitFormValues} from '../../../utils/validation/splitForm';
import {UnavailableScreen} from '../components/UnavailableScreen';
import {useCanSplit} from '../hooks/useCanSplit';
import {ShareSheet} from './components/ShareSheet';
import {SplitForm} from './components/SplitForm';
import {SplitTracker} from './components/SplitTracker';
import {buildInvitation} from './messages';

interface SplitPageProps {
  booking: Booking;
  details: SplitDetails;
}

function SplitPage({booking, details}: SplitPageProps): ReactElement {
  const {t} = useTranslation();
  const canSplit = useCanSplit(booking);
  const saveMutation = useSaveSplit(booking.id);
  const [isEditing, setIsEditing] = useState(false);
  const [message, setMessage] = useState<string | null>(null);
  const {split} = details;

  function saveSplit({playerCount, names, upiId}: SplitFormValues): void {
    saveMutation.mutate(
      {players: names.slice(0, playerCount), upiId},
      {
        onSuccess: savedSplit =>
          isEditing
            ? setIsEditing(false)
            : setMessage(buildInvitation(booking, savedSplit)),
      },
    );
  }

  function cancelEdit(): void {
    saveMutation.reset();
    setIsEditing(false);
  }

  if (canSplit && (!split || isEditing)) {
    return (
      <SplitForm
        booking={booking}
        details={details}
        isSaving={saveMutation.isPending}
        error={saveMutation.error}
        onSave={saveSplit}
        onCancel={cancelEdit}
      />
    );
  }
  if (!split) {
    return (
      <UnavailableScreen
        bookingId={booking.id}
        screenTitle={t('organiser.split.title')}
        icon={People}
        title={t('organiser.split.unavailable.title')}
        message={t('organiser.split.unavailable.message', {
          days: LIMITS.splitLinkDays,
        })}
      />
    );
  }
  return (
    <>
      <SplitTracker
        booking={booking}
        split={split}
        onShare={setMessage}
        onEdit={canSplit ? () => setIsEditing(true) : undefined}
      />
      <ShareSheet
        split={split}
        message={message}
        onClose={() => setMessage(null)}
      />
    </>
  );
}

export function SplitCostScreen({
  route,
}: StackScreenProps<'SplitCost'>): ReactElement {
  const {t} = useTranslation();
  const {bookingId} = route.params;
  const bookingQuery = useBooking(bookingId);
  const splitQuery = useSplit(bookingId);

  return bookingQuery.data && splitQuery.data ? (
    <SplitPage
      key={bookingId}
      booking={bookingQuery.data}
      details={splitQuery.data}
    />
  ) : (
    <PendingScreen
      title={t('organiser.split.title')}
      query={{
        error: splitQuery.error ?? bookingQuery.error,
        refetch: refetchActiveQueries,
      }}
    />
  );
}
