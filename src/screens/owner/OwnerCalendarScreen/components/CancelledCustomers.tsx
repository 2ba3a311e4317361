import Call from 'iconsax-react-nativejs/dist/esm/Call';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Block} from '../../../../../domain/api/ownerCalendar';
import {Notice} from '../../../../components/Notice/Notice';
import {Sheet} from '../../../../components/Sheet/Sheet';
import {CancelledBookingList} from '../../components/CancelledBookingList';

/** The counter customers whose bookings a closure cancelled. */
export function CancelledCustomers({blocks}: {blocks: Block[]}): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      {blocks.length > 0 && (
        <View className="px-gutter">
          <Notice
            tone="warning"
            icon={Call}
            message={t('calendar.callList.count', {count: blocks.length})}
            action={{
              label: t('calendar.callList.open'),
              onPress: () => setIsOpen(true),
            }}
          />
        </View>
      )}
      <Sheet
        isOpen={isOpen}
        title={t('calendar.callList.title')}
        onClose={closeSheet}>
        <CancelledBookingList blocks={blocks} onMoved={closeSheet} />
      </Sheet>
    </>
  );
}
