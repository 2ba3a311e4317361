import {useNavigation} from '@react-navigation/native';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/Button/IconButton';
import {TextField} from '../../../components/Input/TextField';
import {ErrorNotice} from '../../../components/Notice/ErrorNotice';
import {OwnerBookingRow} from '../../../components/Owner/OwnerBookingRow';
import {Sheet} from '../../../components/Sheet/Sheet';
import {SkeletonList} from '../../../components/State/Skeleton';
import {useBookingCodeSearch} from '../../../utils/hooks/Owner/useBookingCodeSearch';

/** A header button and its sheet, which finds a booking by the code that a player reads out. */
export function BookingCodeSearch(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState('');
  const searchQuery = useBookingCodeSearch(text);

  const closeSheet = (): void => {
    setIsOpen(false);
    setText('');
  };
  const openBooking = (bookingId: string): void => {
    closeSheet();
    navigation.navigate('OwnerBooking', {bookingId});
  };

  return (
    <>
      <IconButton
        icon={SearchNormal1}
        label={t('calendar.search.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={t('calendar.search.title')}
        onClose={closeSheet}>
        <TextField
          label={t('calendar.search.code')}
          hint={t('calendar.search.hint')}
          error={
            searchQuery.data?.length === 0
              ? t('calendar.search.notFound')
              : undefined
          }
          value={text}
          onChangeText={setText}
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
        {searchQuery.isLoading && (
          <SkeletonList count={1} itemClassName="h-[72px] rounded-2xl" />
        )}
        <ErrorNotice error={searchQuery.error} onRetry={searchQuery.refetch} />
        {searchQuery.data?.map(booking => (
          <OwnerBookingRow
            key={booking.id}
            booking={booking}
            onPress={() => openBooking(booking.id)}
          />
        ))}
      </Sheet>
    </>
  );
}
