import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import NotificationBing from 'iconsax-react-nativejs/dist/esm/NotificationBing';
import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Booking} from '../../../../domain/api/bookings';
import {Button} from '../../../components/Button/Button';
import {SegmentedControl} from '../../../components/Control/SegmentedControl';
import {PagedList} from '../../../components/List/PagedList';
import {OfflineHint} from '../../../components/Notice/OfflineHint';
import {Screen} from '../../../components/Screen/Screen';
import {EmptyState} from '../../../components/State/EmptyState';
import type {TabScreenProps} from '../../../models/navigation';
import {flattenPages} from '../../../utils/helpers/paging';
import {useBookings} from '../../../utils/hooks/Booking/useBookings';
import {useDeferredFocus} from '../../../utils/hooks/useDeferredFocus';
import {getPollInterval} from '../getPollInterval';
import {BookAgainSheet} from './components/BookAgainSheet';
import {BookingCard} from './components/BookingCard';
import {useBookingScope} from './hooks/useBookingScope';

const SCOPES = ['upcoming', 'past'] as const;

export function BookingsScreen({
  navigation,
}: TabScreenProps<'Bookings'>): ReactElement {
  const {t} = useTranslation();
  const isFocused = useDeferredFocus();
  const [scope, setScope] = useBookingScope();
  const [repeatedBooking, setRepeatedBooking] = useState<Booking | null>(null);
  const query = useBookings(scope, {
    refetchInterval: ({state: {data}}) =>
      isFocused && data && getPollInterval(flattenPages(data)),
  });
  const renderCard = useCallback(
    ({item}: {item: Booking}) => (
      <BookingCard booking={item} onBookAgain={setRepeatedBooking} />
    ),
    [],
  );

  return (
    <Screen
      title={t('common.tabs.Bookings')}
      isScrollable={false}
      headerRight={
        <Button
          isCompact
          variant="tonal"
          icon={NotificationBing}
          label={t('organiser.alerts.title')}
          onPress={() => navigation.navigate('SlotAlerts')}
        />
      }>
      <View className="px-gutter pb-3">
        <SegmentedControl
          label={t('organiser.bookings.scopes.label')}
          options={SCOPES.map(value => ({
            value,
            label: t(`organiser.bookings.scopes.${value}`),
          }))}
          value={scope}
          onChange={setScope}
        />
      </View>
      <PagedList
        query={query}
        renderItem={renderCard}
        scrollResetKey={scope}
        header={
          <OfflineHint
            message={t('organiser.bookings.offline')}
            className="pb-3"
          />
        }
        empty={
          <EmptyState
            icon={scope === 'upcoming' ? Calendar : Cup}
            title={t(`organiser.bookings.empty.${scope}.title`)}
            message={t(`organiser.bookings.empty.${scope}.message`)}
            action={{
              label: t('discovery.findTurf'),
              onPress: () => navigation.navigate('Home'),
            }}
          />
        }
      />
      <BookAgainSheet
        booking={repeatedBooking}
        onClose={() => setRepeatedBooking(null)}
      />
    </Screen>
  );
}
