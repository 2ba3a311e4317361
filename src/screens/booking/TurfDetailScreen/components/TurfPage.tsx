import {useNavigation} from '@react-navigation/native';
import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Booking} from '../../../../../domain/api/bookings';
import type {TurfCard} from '../../../../../domain/api/turfs';
import type {GridSlot} from '../../../../../domain/rules/availability';
import {isOverlapping, parseInterval} from '../../../../../domain/rules/time';
import {Screen} from '../../../../components/Screen/Screen';
import {Deferred} from '../../../../components/State/Deferred';
import {useDeferredMount} from '../../../../components/State/useDeferredMount';
import {SectionTitle} from '../../../../components/Text/SectionTitle';
import {SlotPicker} from '../../components/SlotPicker';
import {useSlotPicker, type SlotChoice} from '../../hooks/useSlotPicker';
import {useOwnBookings} from '../hooks/useOwnBookings';
import {useScrollToSelection} from '../hooks/useScrollToSelection';
import {BookBar} from './BookBar';
import {FavouriteToggle} from './FavouriteToggle';
import {LatestReviews} from './LatestReviews';
import {SlotAlertSheet} from './SlotAlertSheet';
import {SportChips} from '../../../components/SportChips';
import {TurfAttributes} from './TurfAttributes';
import {TurfOverview} from './TurfOverview';

interface TurfPageProps {
  /** From a cached list until the turf has loaded. */
  card: TurfCard;
  distanceKm: number | undefined;
  initialChoice: SlotChoice;
}

function findBookingAt(
  bookings: Booking[],
  slot: GridSlot,
): Booking | undefined {
  return bookings.find(booking => isOverlapping(parseInterval(booking), slot));
}

// The sections that do not show the selection are memoised, because each slot press renders this.
export function TurfPage({
  card,
  distanceKm,
  initialChoice,
}: TurfPageProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const picker = useSlotPicker(card.id, initialChoice);
  const {turf, sport} = picker;
  const ownBookings = useOwnBookings(card.id);
  // The first paint has only what the card knows.
  const isPickerMounted = useDeferredMount();
  const scroll = useScrollToSelection(
    isPickerMounted && initialChoice.run !== null && picker.slots !== undefined,
  );
  const [alertStart, setAlertStart] = useState<number | null>(null);
  const closeAlertSheet = useCallback(() => setAlertStart(null), []);

  function openTakenSlot(slot: GridSlot): void {
    const booking = findBookingAt(ownBookings, slot);
    if (booking) {
      navigation.navigate(
        booking.status === 'held' ? 'Checkout' : 'BookingDetail',
        {bookingId: booking.id},
      );
    } else {
      setAlertStart(slot.start);
    }
  }

  return (
    <Screen
      title={card.name}
      headerRight={<FavouriteToggle card={card} />}
      scrollRef={scroll.scrollRef}
      onRefresh={picker.refetch}
      footer={
        <BookBar
          turfId={card.id}
          picker={picker}
          onShowGrid={scroll.scrollToSection}
          ownHold={ownBookings.find(({status}) => status === 'held')}
        />
      }>
      <TurfOverview
        card={card}
        turf={turf}
        sport={sport}
        distanceKm={distanceKm}
      />
      {isPickerMounted && (
        <View
          ref={scroll.sectionRef}
          onLayout={scroll.handleSectionLayout}
          className="gap-3 pt-2">
          <SectionTitle title={t('booking.turf.chooseTime')} />
          <SportChips
            sports={card.sports}
            value={sport}
            onChange={picker.selectSport}
          />
          <SlotPicker
            picker={picker}
            isOwnSlot={slot =>
              slot.status !== 'free' &&
              findBookingAt(ownBookings, slot) !== undefined
            }
            onTakenSlotPress={openTakenSlot}
            selectionRef={scroll.selectionRef}
          />
        </View>
      )}
      {isPickerMounted && (
        <Deferred>
          <TurfAttributes facilities={card.facilities} turf={turf} />
          {turf && (
            <>
              <LatestReviews turfId={turf.id} onBook={scroll.scrollToSection} />
              <SlotAlertSheet
                turf={turf}
                sport={sport}
                start={alertStart}
                onClose={closeAlertSheet}
              />
            </>
          )}
        </Deferred>
      )}
    </Screen>
  );
}
